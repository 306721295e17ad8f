import { Children, type PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { MAX_CONTENT_WIDTH, SCREEN_PADDING } from '../../theme/layout';

/** Each divides a group of six modules into full rows. */
const COLUMN_COUNTS = [6, 3];
const MIN_COLUMN_COUNT = 2;
const MIN_COLUMN_WIDTH = 96;

/** Lays out `children` in as many equal columns as the screen width and text size allow. */
export function TileGrid({ children }: PropsWithChildren) {
  const { width, fontScale } = useWindowDimensions();
  const contentWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * SCREEN_PADDING;
  const columnCount =
    COLUMN_COUNTS.find(count => contentWidth / count >= MIN_COLUMN_WIDTH * fontScale) ??
    MIN_COLUMN_COUNT;
  // Rounded down so that floating-point error cannot wrap the last column.
  const columnPercent = Math.floor(10_000 / columnCount) / 100;

  return (
    <View className="-m-1 flex-row flex-wrap">
      {Children.map(children, tile => (
        <View className="p-1" style={{ width: `${columnPercent}%` }}>
          {tile}
        </View>
      ))}
    </View>
  );
}
