import clsx from 'clsx';
import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useScaledLineCount } from '../../hooks/useScaledLineCount';
import { AppText } from './AppText';
import { Icon } from './Icon';

const ROW_CLASSES = 'min-h-14 justify-center gap-2 px-4 py-3';

interface ListRowProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** A status. It replaces the chevron, and moves under the text where the row is too narrow. */
  badge?: ReactNode;
  /** A control or value that always stays at the end of the row. It replaces the chevron. */
  trailing?: ReactNode;
  /** Appears at the bottom, across the full width of the row. */
  footer?: ReactNode;
  /** False for a row that runs an action instead of opening a screen. */
  hasChevron?: boolean;
  isDisabled?: boolean;
  onPress?(): void;
}

/** `children` appear under the subtitle. */
export function ListRow({
  title,
  subtitle,
  leading,
  badge,
  trailing,
  footer,
  hasChevron = true,
  isDisabled = false,
  onPress,
  children,
}: ListRowProps) {
  const isCompact = useIsCompact();
  const maxLineCount = useScaledLineCount(isCompact ? 3 : 2);
  const content = (
    <>
      <View className="flex-row items-center gap-3">
        {leading}
        <View className="flex-1">
          <AppText variant="row" numberOfLines={maxLineCount}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="foreground-muted" numberOfLines={maxLineCount}>
              {subtitle}
            </AppText>
          ) : null}
          {children}
          {isCompact && badge ? <View className="mt-1 flex-row">{badge}</View> : null}
        </View>
        {!isCompact && badge}
        {trailing}
        {onPress && hasChevron && !badge && !trailing && <Icon name="chevron-right" />}
      </View>
      {footer}
    </>
  );

  if (!onPress) {
    return <View className={ROW_CLASSES}>{content}</View>;
  }
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(ROW_CLASSES, 'active:bg-surface-muted', isDisabled && 'opacity-50')}
    >
      {content}
    </Pressable>
  );
}
