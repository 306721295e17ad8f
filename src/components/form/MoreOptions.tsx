import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';

interface MoreOptionsProps extends PropsWithChildren {
  /** Names the fields inside. */
  hint: string;
  isExpanded: boolean;
  onToggle(isExpanded: boolean): void;
}

/** A collapsible card for the fields that have a suitable default. */
export function MoreOptions({ hint, isExpanded, onToggle, children }: MoreOptionsProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => onToggle(!isExpanded)}
        className="active:bg-surface-muted"
      >
        <ListRow
          title={t('common.moreOptions')}
          subtitle={hint}
          trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
        />
      </Pressable>
      {isExpanded && <View className="gap-4 px-4 pb-4 pt-1">{children}</View>}
    </Card>
  );
}
