import { View } from 'react-native';
import type { Dashboard } from '../../api/generatedApi';
import type { QueryResult } from '../../hooks/useApiQuery';
import { useSelectedPark } from '../../hooks/useSelectedPark';
import { StaleDataNote } from '../common/StaleDataNote';
import { SyncBanner } from '../sync/SyncBanner';
import { ScoreSummary } from './ScoreSummary';

/** The part of the navy header that scrolls, and the rounded edge of the sheet that overlaps it. */
export function ScorePanel({ query }: { query: QueryResult<Dashboard> }) {
  const parkId = useSelectedPark()?.id;
  const score = parkId ? query.data?.parks.find(park => park.id === parkId) : query.data;
  return (
    <View className="bg-brand">
      <View className="w-full max-w-content self-center px-4 pb-5 pt-2">
        {score ? (
          <ScoreSummary score={score} parkId={parkId} />
        ) : (
          <View className="flex-row items-center gap-4">
            <View className="h-24 w-24 rounded-full border-[10px] border-brand-raised" />
            <View className="flex-1 gap-2">
              <View className="h-4 w-4/5 rounded-full bg-brand-raised" />
              <View className="h-3 w-3/5 rounded-full bg-brand-raised" />
              <View className="h-7 rounded-lg bg-brand-raised" />
            </View>
          </View>
        )}
      </View>
      <View className="overflow-hidden rounded-t-sheet bg-background pb-6">
        <SyncBanner />
        <StaleDataNote query={query} />
      </View>
    </View>
  );
}
