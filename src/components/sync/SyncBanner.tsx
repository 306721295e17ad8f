export function SyncBanner() {
  return null;
}
