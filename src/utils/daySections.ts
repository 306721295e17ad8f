import { groupBy } from './collections';
import { formatRelativeDay, getParkDate } from './time';

/** Returns one list section for each park date of `items`, in order of first appearance. */
export function buildDaySections<Item>(
  items: Item[],
  getInstant: (item: Item) => string,
  now: Date,
) {
  return groupBy(items, item => getParkDate(getInstant(item))).map(([date, dayItems]) => ({
    key: date,
    heading: { title: formatRelativeDay(date, now) },
    items: dayItems,
  }));
}
