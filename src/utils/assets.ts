import type { Asset, CheckTemplate, ModuleKey } from '../api/generatedApi';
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

export function toAssetOption(asset: Asset) {
  return {
    value: asset.id,
    label: asset.name,
    description: joinDetails(!asset.active && t('assets.outOfService'), describeAsset(asset)),
  };
}

/** Compares types without letter case or surrounding whitespace. */
export function listAssetIdsOfType(assets: Asset[], type: string): string[] {
  return assets
    .filter(asset => asset.type.toLowerCase() === type.trim().toLowerCase())
    .map(asset => asset.id);
}

/** Returns the ids of the templates that list more than half of `assetIds`. */
export function listCommonTemplateIds(templates: CheckTemplate[], assetIds: string[]): string[] {
  return templates
    .filter(
      template =>
        assetIds.filter(id => template.assetIds.includes(id)).length > assetIds.length / 2,
    )
    .map(template => template.id);
}

/** Ignores letter case and leading zeros, as the server's `to_natural_sort_key` does. */
function normalizeAssetName(name: string): string {
  return name.toLowerCase().replace(/0*(\d+)/g, '$1');
}

/** Returns the number of names in `range` that none of `assets` has. */
export function countUnusedNames(
  assets: Asset[],
  range: { namePrefix: string; firstNumber: number; lastNumber: number },
): number {
  const usedNames = new Set(assets.map(asset => normalizeAssetName(asset.name)));
  let unusedCount = 0;
  for (let number = range.firstNumber; number <= range.lastNumber; number++) {
    if (!usedNames.has(normalizeAssetName(`${range.namePrefix} ${number}`))) {
      unusedCount++;
    }
  }
  return unusedCount;
}
