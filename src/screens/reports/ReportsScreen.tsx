import { useTranslation } from 'react-i18next';
import { AssetField } from '../../components/assets/AssetField';
import { Card } from '../../components/common/Card';
import { ConnectionNotice } from '../../components/common/ConnectionNotice';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SectionHeading } from '../../components/common/SectionHeading';
import { FormBody } from '../../components/form/FormBody';
import { ParkField } from '../../components/form/ParkField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { CsvExportList } from '../../components/reports/CsvExportList';
import { PeriodFields } from '../../components/reports/PeriodFields';
import { ReportModuleField } from '../../components/reports/ReportModuleField';
import { UnsentItemsNotice } from '../../components/reports/UnsentItemsNotice';
import { useReportForm } from '../../components/reports/useReportForm';
import { useShareCsv } from '../../components/reports/useShareCsv';
import { useMembership } from '../../hooks/useMembership';
import { useToday } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/types';

export function ReportsScreen({ route }: ScreenProps<'Reports'>) {
  const { t } = useTranslation();
  const { parks } = useMembership();
  const today = useToday();
  const { form, park, moduleKey, toSelection } = useReportForm(route.params ?? {}, today);
  const { shareCsv, busyDataset } = useShareCsv();
  const { control } = form;
  const header = <ScreenHeader title={t('reports.title')} subtitle={t('reports.subtitle')} />;

  if (parks.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration="reports"
          title={t('reports.noParks.title')}
          message={t('reports.noParks.message')}
        />
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <FormBody
        footer={
          <SubmitButton form={form} icon="file-chart-outline" label={t('reports.form.submit')} />
        }
      >
        <ConnectionNotice message={t('reports.offline')} />
        <UnsentItemsNotice parkId={park?.id} />
        <Card className="gap-4 p-4">
          <ParkField control={control} name="parkId" />
          <PeriodFields control={control} today={today} />
          <ReportModuleField control={control} park={park} />
          {park && (
            <AssetField
              control={control}
              name="assetId"
              parkId={park.id}
              moduleKey={moduleKey}
              isOptional={false}
              emptyLabel={t('reports.form.allAssets')}
            />
          )}
        </Card>
        <SectionHeading title={t('reports.csv.title')} />
        <CsvExportList
          busyDataset={busyDataset}
          onPress={dataset => form.handleSubmit(scope => shareCsv(dataset, toSelection(scope)))()}
        />
      </FormBody>
    </Screen>
  );
}
