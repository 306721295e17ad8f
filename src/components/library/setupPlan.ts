import type { Control } from 'react-hook-form';
import { z } from 'zod';
import type { ApplyParkSetupApiArg, SetupCheck, SetupFacility } from '../../api/generatedApi';
import { t } from '../../i18n';
import { parseNumber } from '../../utils/numbers';

/** The server's limit. */
export const MAX_ASSET_COUNT = 500;

export type FacilityAsset = NonNullable<SetupFacility['asset']>;

const setupFieldsSchema = z.object({
  facilityKeys: z.array(z.string()).min(1, t('library.setup.facilities.required')),
  /** The typed number of assets, by facility key. */
  assetCounts: z.record(z.string(), z.string()),
  excludedStarterKeys: z.array(z.string()),
  startsOn: z.string(),
});

export type SetupValues = z.input<typeof setupFieldsSchema>;

export interface SetupStepProps {
  control: Control<SetupValues>;
  facilities: SetupFacility[];
}

export interface PlannedCheck extends SetupCheck {
  /** The assets that gain tasks; 0 for a check of the whole park. */
  assetCount: number;
}

/** Set-up never deletes an asset. */
export function getMinAssetCount(asset: FacilityAsset): number {
  return Math.min(Math.max(1, asset.existingCount), MAX_ASSET_COUNT);
}

export function listSelectedFacilities(facilities: SetupFacility[], facilityKeys: string[]) {
  return facilities.filter(facility => facilityKeys.includes(facility.key));
}

function getAssetCount(values: SetupValues, facilityKey: string): number | undefined {
  return parseNumber(values.assetCounts[facilityKey] ?? '');
}

export function createSetupSchema(facilities: SetupFacility[], today: string) {
  return setupFieldsSchema
    .refine(values => values.startsOn >= today, {
      path: ['startsOn'],
      message: t('library.setup.review.startsOnInvalid'),
    })
    .superRefine((values, context) => {
      for (const { key, asset } of listSelectedFacilities(facilities, values.facilityKeys)) {
        const min = asset && getMinAssetCount(asset);
        if (
          min &&
          !z.int().min(min).max(MAX_ASSET_COUNT).safeParse(getAssetCount(values, key)).success
        ) {
          const message = t('library.setup.counts.invalid', { min, max: MAX_ASSET_COUNT });
          context.addIssue({ code: 'custom', path: ['assetCounts', key], message });
        }
      }
    });
}

export function getDefaultSetupValues(facilities: SetupFacility[], today: string): SetupValues {
  const isFirstSetup = !facilities.some(
    facility => facility.isPreselected && facility.checks.some(check => check.isAdded),
  );
  return {
    facilityKeys: facilities
      .filter(facility => isFirstSetup && facility.isPreselected)
      .map(({ key }) => key),
    assetCounts: Object.fromEntries(
      facilities.map(({ key, asset }) => [
        key,
        asset ? String(asset.existingCount || asset.defaultCount) : '',
      ]),
    ),
    excludedStarterKeys: [],
    startsOn: today,
  };
}

/** Returns what confirming `values` would add. `checks` includes the excluded ones. */
export function getSetupPlan(facilities: SetupFacility[], values: SetupValues) {
  const checks: PlannedCheck[] = [];
  let newAssetCount = 0;
  for (const facility of listSelectedFacilities(facilities, values.facilityKeys)) {
    const totalCount = getAssetCount(values, facility.key) ?? 0;
    const addedCount = Math.max(0, totalCount - (facility.asset?.existingCount ?? 0));
    newAssetCount += addedCount;
    for (const check of facility.checks) {
      const coveredCount = check.isAdded ? addedCount : totalCount;
      const assetCount = check.assetType === null ? 0 : coveredCount;
      if (!check.isAdded || assetCount > 0) {
        checks.push({ ...check, assetCount });
      }
    }
  }

  const includedChecks = checks.filter(check => !values.excludedStarterKeys.includes(check.key));
  return {
    checks,
    newAssetCount,
    newCheckCount: includedChecks.filter(check => !check.isAdded).length,
    dailyTaskCount: includedChecks
      .filter(check => check.recurrence === 'daily')
      .reduce((total, check) => total + check.dueTimes.length * Math.max(1, check.assetCount), 0),
  };
}

export function toSetupBody(values: SetupValues): ApplyParkSetupApiArg['body'] {
  return {
    facilities: values.facilityKeys.map(key => ({ key, assetCount: getAssetCount(values, key) })),
    excludedStarterKeys: values.excludedStarterKeys,
    startsOn: values.startsOn,
  };
}

export function getFrequencyGroup({ recurrence, recurrenceInterval }: SetupCheck) {
  return recurrence === 'quarterly' || recurrence === 'yearly' || recurrenceInterval > 1
    ? 'rarer'
    : recurrence;
}
