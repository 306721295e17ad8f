import type { PropsWithChildren, ReactNode } from 'react';
import type { CheckItem, CheckItemKind } from '../../api/generatedApi';
import { describeItem } from '../../utils/schedule';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

export const ITEM_KIND_ICONS: Record<CheckItemKind, IconName> = {
  bool: 'check-circle-outline',
  number: 'gauge',
  text: 'text',
  photo: 'camera-outline',
};

interface ItemRowProps extends PropsWithChildren {
  item: CheckItem;
  trailing?: ReactNode;
  onPress?(): void;
}

/** A checklist item with its answer type and pass rule. */
export function ItemRow({ item, ...rowProps }: ItemRowProps) {
  return (
    <ListRow
      title={item.label}
      subtitle={describeItem(item)}
      leading={<IconTile icon={ITEM_KIND_ICONS[item.kind]} />}
      {...rowProps}
    />
  );
}
