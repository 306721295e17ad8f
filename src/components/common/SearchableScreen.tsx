import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useMembership } from '../../hooks/useMembership';
import { IconButton } from './IconButton';
import { ListControls } from './ListControls';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { SearchField } from './SearchField';
import { ParkSwitcher } from '../parks/ParkSwitcher';

export interface SearchState {
  text: string;
  clear(): void;
}

interface SearchableScreenProps {
  title: string;
  /** Names a fixed scope. Without it, the screen follows the park switcher. */
  subtitle?: string;
  searchLabel: string;
  children(search: SearchState): ReactNode;
}

/** A list screen whose header button reveals a search field. */
export function SearchableScreen({
  title,
  subtitle,
  searchLabel,
  children,
}: SearchableScreenProps) {
  const { t } = useTranslation();
  const { parks } = useMembership();
  const isCompact = useIsCompact();
  const [searchText, setSearchText] = useState<string>();
  const isSearching = searchText !== undefined;
  const switcher = subtitle === undefined && parks.length > 1 && <ParkSwitcher />;

  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          subtitle={switcher ? undefined : (subtitle ?? parks[0]?.name)}
          accessory={!isCompact && switcher && <View className="max-w-32">{switcher}</View>}
          actions={
            <IconButton
              icon={isSearching ? 'close' : 'magnify'}
              label={t(isSearching ? 'documents.closeSearch' : 'common.actions.search')}
              onPress={() => setSearchText(isSearching ? undefined : '')}
            />
          }
        >
          {isCompact && switcher && <View className="-mb-2 -mt-3 flex-row pl-10">{switcher}</View>}
        </ScreenHeader>
      }
    >
      {isSearching && (
        <ListControls>
          <SearchField
            autoFocus
            label={searchLabel}
            value={searchText}
            onChangeText={setSearchText}
          />
        </ListControls>
      )}
      {children({ text: searchText ?? '', clear: () => setSearchText(undefined) })}
    </Screen>
  );
}
