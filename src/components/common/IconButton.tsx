import { Pressable } from 'react-native';
import type { ColorToken } from '../../theme/colors';
import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  color?: ColorToken;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'foreground',
  isDisabled = false,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="h-touch w-touch items-center justify-center rounded-full active:opacity-50"
    >
      <Icon name={icon} size={24} color={isDisabled ? 'border' : color} />
    </Pressable>
  );
}
