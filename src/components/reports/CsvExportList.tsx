import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { ExportDataset } from '../../api/generatedApi';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useColors } from '../../theme/colors';
import { Badge } from '../common/Badge';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { ModuleIllustration } from '../illustrations/ModuleIllustration';

const ROWS = [
  { dataset: 'check-records', moduleKey: undefined },
  { dataset: 'maintenance-jobs', moduleKey: 'maintenance' },
  { dataset: 'incidents', moduleKey: 'incidents' },
  { dataset: 'training-records', moduleKey: 'training' },
] as const;

interface CsvExportListProps {
  busyDataset: ExportDataset | undefined;
  onPress(dataset: ExportDataset): void;
}

export function CsvExportList({ busyDataset, onPress }: CsvExportListProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const isOnline = useIsOnline();
  return (
    <RowGroup>
      {ROWS.map(({ dataset, moduleKey }) => (
        <ListRow
          key={dataset}
          title={t(`reports.csv.${dataset}.title`)}
          subtitle={t(
            dataset === busyDataset ? 'reports.csv.preparing' : `reports.csv.${dataset}.subtitle`,
          )}
          leading={
            moduleKey ? (
              <ModuleIllustration moduleKey={moduleKey} size={44} />
            ) : (
              <IconTile icon="clipboard-check-outline" tone="primary" />
            )
          }
          badge={
            dataset === busyDataset ? (
              <ActivityIndicator aria-hidden color={colors.primary} />
            ) : (
              <Badge tone="primary" icon="share-variant-outline" label={t('reports.csv.format')} />
            )
          }
          isDisabled={!isOnline}
          onPress={() => onPress(dataset)}
        />
      ))}
    </RowGroup>
  );
}
