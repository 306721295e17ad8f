import clsx from 'clsx';
import { ActivityIndicator, Pressable } from 'react-native';
import { useIsExtraCompact } from '../../hooks/useIsExtraCompact';
import { useColors } from '../../theme/colors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const VARIANTS = {
  primary: { container: 'bg-action', color: 'on-brand' },
  secondary: { container: 'bg-primary-subtle', color: 'primary' },
  muted: { container: 'bg-surface-muted', color: 'foreground-muted' },
  text: { container: '', color: 'primary' },
  danger: { container: 'bg-action-danger', color: 'on-brand' },
  dangerText: { container: '', color: 'danger' },
} as const;

export interface ButtonProps {
  label: string;
  /** Read by screen readers instead of `label`, to distinguish repeated buttons. */
  accessibilityLabel?: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  /** Omitted where very large text needs the whole width. */
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  className,
}: ButtonProps) {
  const colors = useColors();
  const isExtraCompact = useIsExtraCompact();
  const { container, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={clsx(
        'min-h-control flex-row items-center justify-center gap-2 rounded-control px-3 py-2 active:opacity-70',
        container,
        isDisabled && 'opacity-50',
        className,
      )}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && !isExtraCompact && icon && <Icon name={icon} size={20} color={color} />}
      <AppText variant="row" color={color} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
