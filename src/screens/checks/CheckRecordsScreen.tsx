import { useTranslation } from 'react-i18next';
import { ModuleRecordsTab } from '../../components/checks/ModuleRecordsTab';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { usePark } from '../../hooks/useMembership';
import type { ScreenProps } from '../../navigation/types';

export function CheckRecordsScreen({ route }: ScreenProps<'CheckRecords'>) {
  const { parkId, moduleKey, assetId } = route.params;
  const { t } = useTranslation();
  const park = usePark(parkId);
  return (
    <Screen header={<ScreenHeader title={t(`moduleNames.${moduleKey}`)} subtitle={park?.name} />}>
      <ModuleRecordsTab parkId={parkId} moduleKey={moduleKey} initialAssetId={assetId} />
    </Screen>
  );
}
