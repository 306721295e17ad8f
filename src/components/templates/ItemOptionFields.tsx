import { useTranslation } from 'react-i18next';
import type { CheckItemKind } from '../../api/generatedApi';
import { ChoiceField } from '../form/ChoiceField';
import { SwitchField } from '../form/SwitchField';
import { TextField } from '../form/TextField';
import { MAX_UNIT_LENGTH, type TemplateControl } from './templateFormSchema';

interface ItemOptionFieldsProps {
  control: TemplateControl;
  index: number;
  kind: CheckItemKind;
}

export function ItemOptionFields({ control, index, kind }: ItemOptionFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      {kind === 'number' && (
        <TextField
          control={control}
          name={`items.${index}.unit`}
          label={t('templates.items.unit')}
          placeholder={t('templates.items.unitPlaceholder')}
          isOptional
          maxLength={MAX_UNIT_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      {kind === 'bool' && (
        <ChoiceField
          control={control}
          name={`items.${index}.expectedValue`}
          label={t('templates.items.expectedValue')}
          choices={[
            { value: true, label: t('templates.items.yes'), tone: 'success' },
            { value: false, label: t('templates.items.no'), tone: 'success' },
          ]}
        />
      )}
      <TextField
        control={control}
        name={`items.${index}.guidance`}
        label={t('templates.items.guidance')}
        isOptional
        multiline
      />
      {(kind === 'bool' || kind === 'number') && (
        <SwitchField
          control={control}
          name={`items.${index}.allowNotApplicable`}
          label={t('templates.items.allowNotApplicable')}
        />
      )}
    </>
  );
}
