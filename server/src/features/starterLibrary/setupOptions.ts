import { listParkAssets } from '../assets/queries.js';
import type { Asset } from '../assets/schemas.js';
import type { ActorContext } from '../auth/actor.js';
import { listStarterCopies } from '../checkTemplates/queries.js';
import type { CheckTemplate } from '../checkTemplates/schemas.js';
import { getPark } from '../parks/queries.js';
import { STARTER_FACILITIES } from './facilities.js';
import type { SetupFacility } from './schemas.js';
import { getStarterTemplate, getStartOffsetDays } from './starterCopies.js';
import type { FacilityAssetDefinition, StarterFacility, StarterTemplate } from './types.js';

/** A facility together with what one park already has of it. */
export interface ParkFacility extends StarterFacility {
  starters: { starter: StarterTemplate; existingCopy: CheckTemplate | undefined }[];
  existingAssets: Asset[];
}

/** Returns 7 for "Hot tub 7", or 0 if `name` is not `namePrefix` followed by a number. */
export function parseAssetNumber(name: string, namePrefix: string): number {
  const [, prefix, digits] = /^(.+) (\d{1,4})$/.exec(name) ?? [];
  return prefix?.toLowerCase() === namePrefix.toLowerCase() ? Number(digits) : 0;
}

function isFacilityAsset(asset: Asset, definition: FacilityAssetDefinition | null): boolean {
  return (
    asset.moduleKey === definition?.moduleKey &&
    (asset.type.toLowerCase() === definition.type.toLowerCase() ||
      parseAssetNumber(asset.name, definition.namePrefix) > 0)
  );
}

/** Omits the templates of modules that are switched off, and facilities left without any. */
export async function listParkFacilities(
  { db, now }: ActorContext,
  parkId: string,
): Promise<ParkFacility[]> {
  const { enabledModules } = await getPark(db, parkId);
  const copies = await listStarterCopies(db, parkId, now);
  const assets = await listParkAssets(db, parkId);
  return STARTER_FACILITIES.map(facility => ({
    ...facility,
    existingAssets: assets.filter(asset => isFacilityAsset(asset, facility.asset)),
    starters: facility.templateKeys
      .map(getStarterTemplate)
      .filter(starter => enabledModules.includes(starter.moduleKey))
      .map(starter => ({
        starter,
        existingCopy: copies.find(copy => copy.starterKey === starter.key),
      })),
  })).filter(facility => facility.starters.length > 0);
}

export function toSetupFacility(facility: ParkFacility): SetupFacility {
  return {
    ...facility,
    asset: facility.asset && { ...facility.asset, existingCount: facility.existingAssets.length },
    checks: facility.starters.map(({ starter, existingCopy }) => ({
      ...starter,
      startOffsetDays: getStartOffsetDays(starter),
      isAdded: existingCopy !== undefined,
    })),
  };
}
