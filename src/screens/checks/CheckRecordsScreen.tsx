import { useTranslation } from 'react-i18next';
import { ModuleRecordsTab } from '../../components/checks/ModuleRecordsTab';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { usePark } from '../../hooks/useMembership';
import type { ScreenProps } from '../../navigation/types';
import { joinDetails } from '../../utils/text';

export function CheckRecordsScreen({ route }: ScreenProps<'CheckRecords'>) {
  const { parkId, moduleKey, assetId } = route.params;
  const { t } = useTranslation();
  const subtitle = joinDetails(usePark(parkId)?.name, t(`moduleNames.${moduleKey}`));
  return (
    <Screen header={<ScreenHeader title={t('records.title')} subtitle={subtitle} />}>
      <ModuleRecordsTab parkId={parkId} moduleKey={moduleKey} initialAssetId={assetId} />
    </Screen>
  );
}
