import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from './AppText';

interface SwitchRowProps {
  label: string;
  description?: string;
  leading?: ReactNode;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
  /** Add `px-4 py-3` inside a RowGroup. */
  className?: string;
}

/** The whole row is the switch, because the platform's control alone is too small for a wet thumb. */
export function SwitchRow({
  label,
  description,
  leading,
  value,
  onChange,
  isDisabled = false,
  className,
}: SwitchRowProps) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      className={clsx('min-h-touch flex-row items-center gap-3 active:opacity-70', className)}
    >
      {leading}
      <View className="flex-1">
        <AppText variant="row">{label}</AppText>
        {description ? (
          <AppText variant="caption" color="foreground-muted">
            {description}
          </AppText>
        ) : null}
      </View>
      <View
        className={clsx(
          'w-control rounded-full p-1',
          value ? 'items-end bg-action' : 'items-start bg-border-input',
          isDisabled && 'opacity-50',
        )}
      >
        <View className="h-6 w-6 rounded-full bg-on-brand" />
      </View>
    </Pressable>
  );
}
