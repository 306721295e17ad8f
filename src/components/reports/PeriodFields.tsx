import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatReportRange, getPresetRange, REPORT_PERIODS } from '../../utils/reportPeriods';
import { ChoiceField } from '../form/ChoiceField';
import { DateTimeField } from '../form/DateTimeField';
import type { ReportFormControl } from './reportForm';

export function PeriodFields({ control, today }: { control: ReportFormControl; today: string }) {
  const { t } = useTranslation();
  const period = useWatch({ control, name: 'period' });
  return (
    <>
      <ChoiceField
        control={control}
        name="period"
        label={t('reports.form.period')}
        hint={period === 'custom' ? undefined : formatReportRange(getPresetRange(period, today))}
        choices={REPORT_PERIODS.map(value => ({ value, label: t(`reports.periods.${value}`) }))}
      />
      {period === 'custom' &&
        (['startsOn', 'endsOn'] as const).map(name => (
          <DateTimeField
            key={name}
            control={control}
            name={name}
            mode="date"
            label={t(`reports.form.${name}`)}
          />
        ))}
    </>
  );
}
