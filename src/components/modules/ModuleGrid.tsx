import { useNavigation } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Park } from '../../api/generatedApi';
import {
  filterModules,
  groupModules,
  MODULE_FILTERS,
  type ModuleFilter,
} from '../../utils/moduleFilters';
import type { ModuleCounts } from '../../utils/taskCounts';
import { Button, type ButtonProps } from '../common/Button';
import { Chip } from '../common/Chip';
import { ChipBar } from '../common/ChipBar';
import { EmptyState } from '../common/EmptyState';
import { SectionHeading } from '../common/SectionHeading';
import { ModuleTiles } from './ModuleTiles';

/** The filter chips and the module tiles. Filtered tiles are few, so they are not grouped. */
export function ModuleGrid({ park, summaries }: { park: Park; summaries: ModuleCounts[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [selectedFilter, setSelectedFilter] = useState<ModuleFilter>('all');
  const getMatches = (filter: ModuleFilter) =>
    filterModules(summaries, filter, park.enabledModules);
  const groups = groupModules(getMatches(selectedFilter));
  const showAllAction: ButtonProps = {
    label: t('modules.empty.showAll'),
    variant: 'secondary',
    onPress: () => setSelectedFilter('all'),
  };

  return (
    <>
      <ChipBar>
        {MODULE_FILTERS.map(filter => (
          <Chip
            key={filter}
            label={t(`modules.filters.${filter}`, { count: getMatches(filter).length })}
            isSelected={filter === selectedFilter}
            onPress={() => setSelectedFilter(filter)}
          />
        ))}
      </ChipBar>
      {selectedFilter === 'all' &&
        groups.map(group => (
          <Fragment key={group.key}>
            <SectionHeading title={t(`modules.groups.${group.key}`)} />
            <ModuleTiles park={park} summaries={group.summaries} />
          </Fragment>
        ))}
      {groups.length > 0 && selectedFilter !== 'all' && (
        <>
          <ModuleTiles park={park} summaries={groups.flatMap(group => group.summaries)} />
          <Button
            variant="secondary"
            icon="format-list-checks"
            label={t(`modules.openList.${selectedFilter}`)}
            onPress={() =>
              navigation.navigate('TaskList', { parkId: park.id, filter: selectedFilter })
            }
          />
        </>
      )}
      {groups.length === 0 && (
        <EmptyState
          illustration={selectedFilter === 'all' ? 'closedSeason' : 'allDone'}
          title={t(`modules.empty.${selectedFilter}.title`)}
          message={t(`modules.empty.${selectedFilter}.message`)}
          action={selectedFilter === 'all' ? undefined : showAllAction}
        />
      )}
    </>
  );
}
