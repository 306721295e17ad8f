import { FlashList } from '@shopify/flash-list';
import clsx from 'clsx';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useContentPadding } from '../../hooks/useContentPadding';
import type { PagedQueryResult } from '../../hooks/usePagedQuery';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useColors } from '../../theme/colors';
import { Divider } from './Divider';
import { ListCell } from './ListCell';
import { Notice } from './Notice';
import { SectionHeading, type SectionHeadingProps } from './SectionHeading';

export interface ListSection<Item> {
  key: string;
  heading?: SectionHeadingProps;
  items: Item[];
}

interface GroupedListProps<Item> {
  /** Each is drawn as one card. Empty sections are left out. */
  sections: ListSection<Item>[];
  /** Rows are recycled, so they must hold no state of their own. */
  renderItem(item: Item): ReactNode;
  /** Gives pull to refresh, and paging if it is a paged query. */
  query?: Partial<PagedQueryResult<unknown>>;
  /** Scrolls with the list. Controls that change `query` belong above the QueryView instead. */
  header?: ReactNode;
  footer?: ReactNode;
  empty: ReactElement | null;
  hasFloatingButton?: boolean;
}

type Cell<Item> =
  | { type: 'heading'; key: string; heading: SectionHeadingProps }
  | { type: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean };

function toCells<Item extends { id: string }>({
  key,
  heading,
  items,
}: ListSection<Item>): Cell<Item>[] {
  const rows = items.map<Cell<Item>>((item, index) => ({
    type: 'row',
    key: `${key}:${item.id}`,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return heading && rows.length > 0 ? [{ type: 'heading', key, heading }, ...rows] : rows;
}

/** A virtualised list of rows in cards. */
export function GroupedList<Item extends { id: string }>({
  sections,
  renderItem,
  query,
  header,
  footer,
  empty,
  hasFloatingButton,
}: GroupedListProps<Item>) {
  const { t } = useTranslation();
  const colors = useColors();
  const padding = useContentPadding(hasFloatingButton);
  const refreshControl = useRefreshControl(query?.refetch);
  const cells = useMemo(() => sections.flatMap(toCells), [sections]);

  function renderCell({ item: cell }: { item: Cell<Item> }) {
    if (cell.type === 'heading') {
      return (
        <View className="pb-3">
          <SectionHeading {...cell.heading} />
        </View>
      );
    }
    return (
      <View
        className={clsx(
          'overflow-hidden border-x border-border bg-surface',
          cell.isFirst && 'rounded-t-card border-t',
          cell.isLast && 'mb-4 rounded-b-card border-b',
        )}
      >
        {!cell.isFirst && <Divider />}
        {renderItem(cell.item)}
      </View>
    );
  }

  return (
    <FlashList
      data={cells}
      renderItem={renderCell}
      CellRendererComponent={ListCell}
      keyExtractor={cell => cell.key}
      getItemType={cell => cell.type}
      ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
      ListEmptyComponent={query?.isTruncated ? null : empty}
      ListFooterComponent={
        <View className="gap-3">
          {query?.isFetchingNextPage && (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
          )}
          {query?.isTruncated && (
            <Notice icon="cloud-off-outline" message={t('common.offline.truncatedList')} />
          )}
          {footer}
        </View>
      }
      contentContainerStyle={padding}
      refreshControl={refreshControl}
      onEndReached={query?.fetchNextPage}
      onEndReachedThreshold={1}
      // Otherwise a row that is added at the top stays above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
