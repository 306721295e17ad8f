export function DraftRecovery() {
  return null;
}
