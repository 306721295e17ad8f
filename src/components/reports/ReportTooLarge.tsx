import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { EmptyState } from '../common/EmptyState';
import type { ReportSelection } from './reportForm';
import { useShareCsv } from './useShareCsv';

interface ReportTooLargeProps {
  selection: ReportSelection;
  message: string;
}

export function ReportTooLarge({ selection, message }: ReportTooLargeProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shareCsv, busyDataset } = useShareCsv();
  return (
    <ScrollView contentContainerClassName="grow justify-center px-4">
      <EmptyState
        illustration="reports"
        title={t('reports.tooLarge.title')}
        message={message}
        action={{
          label: t('reports.tooLarge.shareCsv'),
          icon: 'table-large',
          isBusy: busyDataset !== undefined,
          onPress: () => shareCsv('check-records', selection),
        }}
        secondaryAction={{ label: t('reports.tooLarge.change'), onPress: navigation.goBack }}
      />
    </ScrollView>
  );
}
