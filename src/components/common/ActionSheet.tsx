import { View } from 'react-native';
import type { SheetController } from '../../hooks/useSheet';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  /** Runs once the sheet has gone, so it may open another. */
  onPress(): void;
}

export interface ActionSheetProps {
  sheet: SheetController;
  title: string;
  /** False entries are left out, so that `isManager && {…}` works. */
  actions: (SheetAction | false)[];
}

export function ActionSheet({ sheet, title, actions }: ActionSheetProps) {
  return (
    <Sheet sheet={sheet} title={title}>
      <View className="-mx-4">
        {actions
          .filter(action => action !== false)
          .map(({ label, description, icon, isDestructive, onPress }) => (
            <ListRow
              key={label}
              title={label}
              subtitle={description}
              leading={<IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} />}
              hasChevron={false}
              onPress={() => sheet.closeThen(onPress)}
            />
          ))}
      </View>
    </Sheet>
  );
}
