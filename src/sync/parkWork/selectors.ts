import { createSelector } from '@reduxjs/toolkit';
import type { CheckItem, Task } from '../../api/generatedApi';
import { selectSavedMe } from '../../store/responseCache';
import type { ParkWork } from '../../store/slices/parkWorkSlice';
import { MAX_RECENT_PARK_COUNT } from '../../store/slices/preferencesSlice';
import type { RootState } from '../../store/store';

/** The parks whose work the phone keeps, sorted by id. Undefined until the user is known. */
export const selectHeldParkIds = createSelector(
  selectSavedMe,
  (state: RootState) => state.preferences.selectedParkId,
  (state: RootState) => state.preferences.recentParkIds,
  (me, selectedParkId, recentParkIds) => {
    if (!me) {
      return undefined;
    }
    const accessibleIds = me.parks.map(park => park.id);
    const ownIds = me.member?.parkIds ?? [];
    return [...new Set([selectedParkId ?? [], recentParkIds, ownIds, accessibleIds].flat())]
      .filter(parkId => accessibleIds.includes(parkId))
      .slice(0, MAX_RECENT_PARK_COUNT)
      .sort();
  },
);

/** Returns undefined unless the phone holds `parkId`. Its tasks ignore the outbox. */
export function selectParkWork(state: RootState, parkId: string | undefined): ParkWork | undefined {
  return parkId === undefined ? undefined : state.parkWork[parkId];
}

type VersionReference = Pick<Task, 'templateId' | 'templateVersion'>;

/** Returns undefined for a one-off task, and for a version that `work` does not hold. */
export function findVersionItems(
  work: Pick<ParkWork, 'versions'> | undefined,
  { templateId, templateVersion }: VersionReference,
): CheckItem[] | undefined {
  return work?.versions.find(
    version => version.templateId === templateId && version.version === templateVersion,
  )?.items;
}
