import { useEffect, useState } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import type { LocalFile } from '../../sync/localFiles';
import { downloadGeneratedFile } from './downloads';

export interface GeneratedPdf {
  file?: LocalFile;
  error?: unknown;
  retry(): void;
}

/** Requests a new PDF on mount, or when signal returns, and removes it on unmount. */
export function useGeneratedPdf(apiPath: string): GeneratedPdf {
  const dispatch = useAppDispatch();
  const { fileStore } = useServices();
  const isOnline = useIsOnline();
  const [{ file, error }, setResult] = useState<Omit<GeneratedPdf, 'retry'>>({});
  const shouldDownload = isOnline && !file && !error;

  useEffect(() => {
    if (!shouldDownload) {
      return;
    }
    const abortController = new AbortController();
    const { signal } = abortController;
    dispatch(downloadGeneratedFile(apiPath, 'pdf', signal))
      .then(async path => setResult({ file: { path, uri: await fileStore.getUri(path) } }))
      .catch(reason => signal.aborted || setResult({ error: reason }));
    return () => abortController.abort();
  }, [apiPath, dispatch, fileStore, shouldDownload]);

  useEffect(
    () => () => {
      if (file) {
        fileStore.removePath(file.path);
      }
    },
    [file, fileStore],
  );

  return { file, error, retry: () => setResult({}) };
}
