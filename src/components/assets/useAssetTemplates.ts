import type { Asset } from '../../api/generatedApi';
import { useAssets } from '../../hooks/useAssets';
import { useModuleTemplates } from '../../hooks/useModuleTemplates';
import type { ModuleScope } from '../../navigation/DashboardNavigator';
import { listAssetIdsOfType, listCommonTemplateIds } from '../../utils/assets';

/** Returns the templates that `asset`, or a new asset of the module, can be added to. */
export function useAssetTemplates({ parkId, moduleKey }: ModuleScope, asset?: Asset) {
  const assets = useAssets(parkId, moduleKey).data ?? [];
  const moduleTemplates = useModuleTemplates(parkId, moduleKey).data?.items ?? [];
  const templates = moduleTemplates.filter(template => template.assetIds.length > 0);

  /** Returns the templates of `asset`, or for a new asset those of most others of its `type`. */
  function getDefaultTemplateIds(type: string): string[] {
    return listCommonTemplateIds(templates, asset ? [asset.id] : listAssetIdsOfType(assets, type));
  }

  return { templates, getDefaultTemplateIds };
}
