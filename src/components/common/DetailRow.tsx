import clsx from 'clsx';
import { View } from 'react-native';
import { AppText } from './AppText';

interface DetailRowProps {
  label: string;
  value: string;
  className?: string;
}

/** A labelled, read-only value in a RowGroup. */
export function DetailRow({ label, value, className }: DetailRowProps) {
  return (
    <View accessible className={clsx('gap-0.5 px-4 py-3', className)}>
      <AppText variant="caption" color="foreground-muted">
        {label}
      </AppText>
      <AppText selectable>{value}</AppText>
    </View>
  );
}
