import type { Asset, ModuleKey } from '../api/generatedApi';
import { t } from '../i18n';
import { joinDetails } from './text';

/** Returns an empty list for a module that has no equipment. */
export function getSuggestedAssetTypes(moduleKey: ModuleKey): readonly string[] {
  const typesByModule: Partial<Record<ModuleKey, readonly string[]>> = t('assets.types', {
    returnObjects: true,
  });
  return typesByModule[moduleKey] ?? [];
}

/** "Hot tub · Lodge 14" */
export function describeAsset(asset: Asset): string {
  return joinDetails(asset.type, asset.locationNote);
}
