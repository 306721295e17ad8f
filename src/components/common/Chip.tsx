import clsx from 'clsx';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';

const MAX_LABEL_WIDTH = 256;

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  /** Marks a chip that opens a list of options instead of toggling. */
  hasMenu?: boolean;
}

export function Chip({ label, isSelected, onPress, hasMenu = false }: ChipProps) {
  const { fontScale } = useWindowDimensions();
  const color = isSelected ? 'on-brand' : 'foreground';
  return (
    <Pressable
      role={hasMenu ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={hasMenu ? undefined : isSelected}
      onPress={() => onPress()}
      className="min-h-touch max-w-full justify-center py-1.5 active:opacity-70"
    >
      <View
        className={clsx(
          'min-h-9 min-w-touch flex-row items-center justify-center gap-1 rounded-full border py-1 pl-3.5',
          hasMenu ? 'pr-2' : 'pr-3.5',
          isSelected ? 'border-action bg-action' : 'border-border bg-surface',
        )}
      >
        <AppText
          variant="label"
          color={color}
          numberOfLines={1}
          className="shrink"
          style={{ maxWidth: MAX_LABEL_WIDTH * fontScale }}
        >
          {label}
        </AppText>
        {hasMenu && <Icon name="chevron-down" size={18} color={color} />}
      </View>
    </Pressable>
  );
}
