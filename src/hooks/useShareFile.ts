import { useServices } from '../services/ServicesContext';
import type { LocalFile } from '../sync/localFiles';
import { useAsyncAction } from './useAsyncAction';

/** Returns an action that opens the share sheet for `file`, named after `title`. */
export function useShareFile(
  file: LocalFile | undefined,
  { title, mimeType }: { title: string; mimeType: string },
) {
  const { shareSheet } = useServices();
  return useAsyncAction(
    () => file && shareSheet.shareFile({ path: file.path, displayName: title, mimeType }),
  );
}
