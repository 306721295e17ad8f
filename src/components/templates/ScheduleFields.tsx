import type { PropsWithChildren } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Asset, CheckTemplate } from '../../api/generatedApi';
import { Card } from '../common/Card';
import { SectionHeading } from '../common/SectionHeading';
import { ChoiceField } from '../form/ChoiceField';
import { DateTimeField } from '../form/DateTimeField';
import { ScheduleSummary } from './ScheduleSummary';
import { parseInterval, RECURRENCES, type TemplateControl } from './templateFormSchema';

interface ScheduleFieldsProps extends PropsWithChildren {
  control: TemplateControl;
  assets: Asset[];
  editedTemplate: CheckTemplate | undefined;
}

/** `children` appear between the basic fields and the summary. */
export function ScheduleFields({ control, assets, editedTemplate, children }: ScheduleFieldsProps) {
  const { t } = useTranslation();
  const [recurrence, intervalText, dueTime, otherDueTimes, startsOn, assetIds] = useWatch({
    control,
    name: ['recurrence', 'recurrenceInterval', 'dueTime', 'otherDueTimes', 'startsOn', 'assetIds'],
  });
  const schedule = {
    recurrence,
    recurrenceInterval: parseInterval(intervalText) ?? 1,
    dueTimes: [dueTime, ...otherDueTimes],
    startsOn,
  };

  return (
    <View className="gap-3">
      <SectionHeading title={t('templates.editor.schedule')} />
      <Card className="gap-4 p-4">
        <ChoiceField
          control={control}
          name="recurrence"
          label={t('templates.editor.recurrence')}
          choices={RECURRENCES.map(value => ({
            value,
            label: t(`templates.recurrences.${value}`),
          }))}
        />
        {recurrence !== 'on_demand' && (
          <DateTimeField
            control={control}
            name="dueTime"
            mode="time"
            label={t('templates.editor.dueTime')}
          />
        )}
      </Card>
      {children}
      <ScheduleSummary
        schedule={schedule}
        assetIds={assetIds}
        assets={assets}
        editedTemplate={editedTemplate}
      />
    </View>
  );
}
