import { useTranslation } from 'react-i18next';
import { useParkWork } from '../../../hooks/useParkWork';
import { findVersionItems } from '../../../sync/parkWork/selectors';
import { Screen } from '../../common/Screen';
import { ScreenHeader } from '../../common/ScreenHeader';
import { AssetChooser } from './AssetChooser';
import type { Check } from './check';
import { CheckFlow } from './CheckFlow';
import { CheckLoadingView } from './CheckLoadingView';
import { useLatestCheck } from './useLatestCheck';

interface OnDemandCheckProps {
  parkId: string;
  templateId: string;
  assetId?: string;
  onAssetChosen(assetId: string): void;
}

/** Starts a check with no task. Asks for the asset first if the template covers several. */
export function OnDemandCheck({ parkId, templateId, assetId, onAssetChosen }: OnDemandCheckProps) {
  const { t } = useTranslation();
  const query = useParkWork(parkId);
  const { data: work, now } = query;
  const template = work?.templates.find(({ id }) => id === templateId);
  const assets = (work?.assets ?? []).filter(({ id, active }) =>
    assetId ? id === assetId : active && template?.assetIds.includes(id),
  );

  function buildCheck(): Check | undefined {
    if (!template || (template.assetIds.length > 0 && assets.length !== 1)) {
      return undefined;
    }
    const { moduleKey, title, version: templateVersion } = template;
    const items = findVersionItems(work, { templateId, templateVersion });
    const asset = { assetId: assets[0]?.id ?? null, assetName: assets[0]?.name ?? null };
    return items && { parkId, moduleKey, title, templateId, templateVersion, items, ...asset };
  }

  const check = useLatestCheck(buildCheck());
  if (check) {
    return <CheckFlow check={check} now={now} />;
  }
  if (!template || assets.length < 2) {
    return <CheckLoadingView query={query} />;
  }
  return (
    <Screen
      header={<ScreenHeader exit="close" title={template.title} subtitle={t('checks.onDemand')} />}
    >
      <AssetChooser assets={assets} onChoose={onAssetChosen} />
    </Screen>
  );
}
