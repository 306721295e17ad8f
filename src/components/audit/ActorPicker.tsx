import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { api, type AuditActor } from '../../api/generatedApi';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useFilteredList } from '../../hooks/useFilteredList';
import { useColors } from '../../theme/colors';
import { Avatar } from '../common/Avatar';
import { IconTile } from '../common/IconTile';
import { OptionList } from '../common/OptionList';
import { QueryView } from '../common/QueryView';

interface ActorPickerProps {
  selectedId: string | undefined;
  onSelect(actor: AuditActor | undefined): void;
}

/** The body of a sheet that chooses one of the people in the audit log, or anyone. */
export function ActorPicker({ selectedId, onSelect }: ActorPickerProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = useFilteredList(api.endpoints.listAuditActors, {
    scope: {},
    filters: { search: search || undefined },
    // OptionList applies the search on the phone.
    filterPage: page => page,
  });
  const anyPersonOption = {
    value: undefined,
    label: t('audit.filters.anyPerson'),
    leading: <IconTile icon="account-group-outline" />,
  };

  function buildOption({ id, displayName, isRemoved }: AuditActor) {
    return {
      value: id,
      label: displayName,
      description: isRemoved ? t('audit.filters.removedPerson') : undefined,
      leading: <Avatar name={displayName} size={44} />,
    };
  }

  return (
    <View className="h-[560px] shrink justify-center">
      <QueryView
        query={query}
        skeleton={<ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />}
      >
        {({ items }) => (
          <OptionList
            role="radio"
            options={[anyPersonOption, ...items.map(buildOption)]}
            selectedValues={[selectedId]}
            onPress={id => onSelect(items.find(actor => actor.id === id))}
            query={{ ...query, isFetching: query.isFetching || search !== searchText.trim() }}
            onSearch={setSearchText}
          />
        )}
      </QueryView>
    </View>
  );
}
