import clsx from 'clsx';
import { View } from 'react-native';
import type { Dashboard } from '../../api/generatedApi';
import type { QueryResult } from '../../hooks/useApiQuery';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useSelectedPark } from '../../hooks/useSelectedPark';
import { StaleDataNote } from '../common/StaleDataNote';
import { SyncBanner } from '../sync/SyncBanner';
import { ScoreSummary } from './ScoreSummary';

interface ScorePanelProps {
  query: QueryResult<Dashboard>;
  /** Hides the score, which leaves room for search results above the keyboard. */
  isCollapsed: boolean;
}

/** The part of the navy header that scrolls, and the rounded edge of the sheet that overlaps it. */
export function ScorePanel({ query, isCollapsed }: ScorePanelProps) {
  const parkId = useSelectedPark()?.id;
  const isCompact = useIsCompact();
  const score = parkId ? query.data?.parks.find(park => park.id === parkId) : query.data;
  return (
    <View className={clsx('bg-brand', isCollapsed && 'pt-3')}>
      <View
        className={clsx('w-full max-w-content self-center px-4 pb-5 pt-2', isCollapsed && 'hidden')}
      >
        {score && <ScoreSummary score={score} parkId={parkId} />}
        {!score && !query.error && (
          <View className="flex-row items-center gap-4">
            <View
              className={clsx(
                'rounded-full border-brand-raised',
                isCompact ? 'h-20 w-20 border-8' : 'h-24 w-24 border-[10px]',
              )}
            />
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
