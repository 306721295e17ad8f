/** The server stops counting just above this. */
const MAX_DISPLAYED_COUNT = 99;

export function formatUnreadCount(count: number): string {
  return count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);
}
