import { useEffect, useRef, useState } from 'react';
import { useAppDispatch } from '../store/hooks';
import { removeStagedFiles } from '../sync/stagedFiles';
import { isStagedName } from '../sync/stagedNames';
import { uploadStagedFile } from '../sync/uploads';

export type FileUpload = ReturnType<typeof useFileUpload>;

/** Uploads a form's file with progress. Leaving the form cancels it and removes the staged copy. */
export function useFileUpload() {
  const dispatch = useAppDispatch();
  const [isUploading, setIsUploading] = useState(false);
  const [progress, setProgress] = useState(0);
  const abortController = useRef<AbortController>(undefined);
  const [stagedNames] = useState(() => new Set<string>());

  useEffect(
    () => () => {
      abortController.current?.abort();
      dispatch((_dispatch, _getState, context) => removeStagedFiles(context, [...stagedNames]));
    },
    [dispatch, stagedNames],
  );

  /** Resolves a staged name or a file id to a file id, or to undefined if it was cancelled. */
  async function uploadFile(parkId: string, name: string): Promise<string | undefined> {
    if (!isStagedName(name)) {
      return name;
    }
    stagedNames.add(name);
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    setProgress(0);
    setIsUploading(true);
    try {
      return await dispatch(uploadStagedFile({ parkId, name, signal, onProgress: setProgress }));
    } catch (error) {
      if (signal.aborted) {
        return undefined;
      }
      throw error;
    } finally {
      setIsUploading(false);
    }
  }

  return {
    uploadFile,
    cancelUpload: () => abortController.current?.abort(),
    isUploading,
    progress,
  };
}
