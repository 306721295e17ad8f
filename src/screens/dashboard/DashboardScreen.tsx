import { FlashList } from '@shopify/flash-list';
import clsx from 'clsx';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ParkSummary } from '../../api/generatedApi';
import { ErrorState } from '../../components/common/ErrorState';
import { ListCell } from '../../components/common/ListCell';
import { NoResults } from '../../components/common/NoResults';
import { SearchField } from '../../components/common/SearchField';
import { DashboardHeader } from '../../components/dashboard/DashboardHeader';
import { NoParks } from '../../components/dashboard/NoParks';
import { OutstandingModules } from '../../components/dashboard/OutstandingModules';
import { ParkCard } from '../../components/dashboard/ParkCard';
import { ParkListHeading } from '../../components/dashboard/ParkListHeading';
import { ParkListSkeleton } from '../../components/dashboard/ParkListSkeleton';
import { ScorePanel } from '../../components/dashboard/ScorePanel';
import { ReportButton } from '../../components/incidents/ReportButton';
import { WelcomeCard } from '../../components/team/WelcomeCard';
import { ParkSetupCard } from '../../components/templates/ParkSetupCard';
import { useDashboard } from '../../hooks/useDashboard';
import { useMembership } from '../../hooks/useMembership';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useSelectedPark } from '../../hooks/useSelectedPark';
import { useTagRefresh } from '../../hooks/useTagRefresh';
import { useColors } from '../../theme/colors';
import { FLOATING_BUTTON_CLEARANCE } from '../../theme/layout';
import { matchesSearch } from '../../utils/search';
import { joinDetails } from '../../utils/text';

const MIN_SEARCHABLE_PARK_COUNT = 6;
const SECTION_CLASSES = 'w-full max-w-content gap-3 self-center px-4 pb-3';
const CONTENT_STYLE = { flexGrow: 1, paddingBottom: FLOATING_BUTTON_CLEARANCE };

export function DashboardScreen() {
  const { t } = useTranslation();
  const colors = useColors();
  const { parks, isManager } = useMembership();
  const selectedPark = useSelectedPark();
  const query = useDashboard();
  const refreshControl = useRefreshControl(useTagRefresh(query, ['Tasks', 'Me']));
  const [searchText, setSearchText] = useState('');

  const parkCount = selectedPark ? 1 : parks.length;
  const isSearchable = parkCount >= MIN_SEARCHABLE_PARK_COUNT;
  const summaries = (query.data?.parks ?? [])
    .filter(park => !selectedPark || park.id === selectedPark.id)
    .filter(
      park => !isSearchable || matchesSearch(joinDetails(park.name, park.postcode), searchText),
    );

  function renderPark({ item: park }: { item: ParkSummary }) {
    const needsSetup = isManager && !park.hasTemplates;
    return (
      <View className={SECTION_CLASSES}>
        <ParkCard park={park} hasSetupLink={needsSetup && !selectedPark} />
        {selectedPark && needsSetup && <ParkSetupCard parkId={park.id} />}
        {selectedPark && !needsSetup && <OutstandingModules park={selectedPark} />}
      </View>
    );
  }

  function renderEmptyState() {
    if (parkCount === 0) {
      return <NoParks />;
    }
    if (query.data && isSearchable) {
      return <NoResults onClear={() => setSearchText('')} />;
    }
    if (query.error) {
      return (
        <ErrorState error={query.error} onRetry={query.refetch} isRetrying={query.isFetching} />
      );
    }
    // Unlike the other states, a skeleton has its own padding.
    return (
      <View className="-m-4">
        <ParkListSkeleton />
      </View>
    );
  }

  return (
    <View className="flex-1 overflow-hidden bg-background">
      {/* Shows through when the list is pulled down on iOS. */}
      <View className="absolute inset-x-0 top-0 h-1/2 bg-brand" />
      <DashboardHeader />
      <FlashList
        data={summaries}
        renderItem={renderPark}
        CellRendererComponent={ListCell}
        keyExtractor={park => park.id}
        ListHeaderComponent={
          <>
            <ScorePanel query={query} isCollapsed={isSearchable && searchText !== ''} />
            <View className={clsx(SECTION_CLASSES, '-mt-2')}>
              <WelcomeCard />
              {parkCount > 0 && <ParkListHeading parkCount={parkCount} />}
              {isSearchable && (
                <SearchField
                  label={t('dashboard.searchParks')}
                  value={searchText}
                  onChangeText={setSearchText}
                />
              )}
            </View>
          </>
        }
        ListEmptyComponent={<View className="px-4">{renderEmptyState()}</View>}
        contentContainerStyle={{ ...CONTENT_STYLE, backgroundColor: colors.background }}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      {parkCount > 0 && <ReportButton />}
    </View>
  );
}
