import { useEffect, useState } from 'react';
import { useAppDispatch } from '../store/hooks';
import { type FileVariant, getLocalFile, type LocalFile } from '../sync/localFiles';
import { useIsOnline } from './useIsOnline';

interface DownloadState {
  fileId?: string;
  file?: LocalFile;
  /** From 0 to 1. */
  progress: number;
  error?: unknown;
}

const INITIAL_STATE: DownloadState = { progress: 0 };

/** Makes a server file or a staged file available on the phone. Retries when signal returns. */
export function useDownloadedFile(
  fileId: string | undefined,
  { mimeType, size }: FileVariant = {},
) {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [state, setState] = useState(INITIAL_STATE);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!fileId) {
      return;
    }
    const abortController = new AbortController();
    const { signal } = abortController;
    function updateState(nextState: DownloadState) {
      if (!signal.aborted) {
        setState({ fileId, ...nextState });
      }
    }
    const onProgress = (progress: number) => updateState({ progress });
    dispatch(getLocalFile(fileId, { mimeType, size, signal, onProgress })).then(
      file => updateState({ progress: 1, file }),
      error => updateState({ progress: 0, error }),
    );
    return () => abortController.abort();
  }, [dispatch, fileId, mimeType, size, isOnline, retryCount]);

  function retry() {
    setState(INITIAL_STATE);
    setRetryCount(count => count + 1);
  }

  // A recycled list row must not show its previous file.
  const { file, progress, error } = state.fileId === fileId ? state : INITIAL_STATE;
  return { file, progress, error, retry };
}
