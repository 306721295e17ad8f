import { View } from 'react-native';
import { AppText } from './AppText';

/** A labelled, read-only value in a RowGroup. */
export function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <View accessible className="gap-0.5 px-4 py-3">
      <AppText variant="caption" color="foreground-muted">
        {label}
      </AppText>
      <AppText selectable>{value}</AppText>
    </View>
  );
}
