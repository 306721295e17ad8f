import { Children, type PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { MAX_CONTENT_WIDTH, SCREEN_PADDING } from '../../theme/layout';

/** Each divides a group of six modules into full rows. */
const DEFAULT_COLUMN_COUNTS = [6, 3, 2];
const DEFAULT_MIN_COLUMN_WIDTH = 100;

interface TileGridProps extends PropsWithChildren {
  /** The allowed numbers of columns, in descending order. */
  columnCounts?: number[];
  minColumnWidth?: number;
}

/** Lays out `children` in as many equal columns as the screen width and text size allow. */
export function TileGrid({
  columnCounts = DEFAULT_COLUMN_COUNTS,
  minColumnWidth = DEFAULT_MIN_COLUMN_WIDTH,
  children,
}: TileGridProps) {
  const { width, fontScale } = useWindowDimensions();
  const contentWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * SCREEN_PADDING;
  const columnCount =
    columnCounts.find(count => contentWidth / count >= minColumnWidth * fontScale) ??
    Math.min(...columnCounts);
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
