import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CheckTemplate } from '../../api/generatedApi';
import { toggleItem } from '../../utils/collections';
import { describeFrequency } from '../../utils/schedule';
import { joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import { OptionRow } from '../common/OptionRow';
import { RowGroup } from '../common/RowGroup';
import { type BoundFieldProps, Field } from '../form/Field';

interface AssetTemplatesFieldProps<Values extends FieldValues> extends Pick<
  BoundFieldProps<Values>,
  'control' | 'name'
> {
  templates: CheckTemplate[];
  defaultIds: string[];
}

/** Its value is an array of template ids, or null while `defaultIds` is unchanged. */
export function AssetTemplatesField<Values extends FieldValues>({
  control,
  name,
  templates,
  defaultIds,
}: AssetTemplatesFieldProps<Values>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const selectedIds: string[] = field.value ?? defaultIds;
  if (templates.length === 0) {
    return null;
  }
  return (
    <Field ref={field.ref} label={t('assets.form.checks')} error={fieldState.error?.message}>
      <AppText variant="caption" color="foreground-muted">
        {t('assets.form.checksHint', { count: selectedIds.length })}
      </AppText>
      <RowGroup>
        {templates.map(template => (
          <OptionRow
            key={template.id}
            role="checkbox"
            option={{
              label: template.title,
              description: joinDetails(
                template.active ? describeFrequency(template) : t('templates.list.paused'),
                t('assets.count', { count: template.activeAssetCount }),
              ),
            }}
            isSelected={selectedIds.includes(template.id)}
            onPress={() => field.onChange(toggleItem(selectedIds, template.id))}
          />
        ))}
      </RowGroup>
    </Field>
  );
}
