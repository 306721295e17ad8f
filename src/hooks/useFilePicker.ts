import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { getErrorMessage } from '../api/errors';
import { t } from '../i18n';
import type { PickResult } from '../services/FilePickers';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch } from '../store/hooks';
import { type StagedFile, stageFile } from '../sync/stagedFiles';
import { flushStorageQueue } from '../sync/storageQueue';
import { showErrorToast } from '../utils/toast';
import { useAsyncAction } from './useAsyncAction';

type FileSource = 'camera' | 'library' | 'files';

interface FilePickerOptions {
  /** Receives the files that passed the content and size checks; never an empty array. */
  onPicked(files: StagedFile[]): void;
  /** The limit for one selection from the photo library. */
  maxCount?: number;
}

export type FilePicker = ReturnType<typeof useFilePicker>;

/** Picks and stages files. Render PickerNotice to show why an attempt gave none. */
export function useFilePicker({ onPicked, maxCount = 1 }: FilePickerOptions) {
  const dispatch = useAppDispatch();
  const { photoPicker, documentPicker, outboxStorage, openSettings } = useServices();
  const [deniedSource, setDeniedSource] = useState<FileSource>();
  const [errorMessage, setErrorMessage] = useState<string>();
  // The form stays usable while the OS prepares the files, so it may change or close meanwhile.
  const latestOnPicked = useRef(onPicked);
  useEffect(() => {
    latestOnPicked.current = onPicked;
    return () => {
      latestOnPicked.current = () => showErrorToast(t('photos.formClosed'));
    };
  });

  /** The OS may kill the app while another is in front, so pending draft writes finish first. */
  async function leaveApp<Result>(launch: () => Promise<Result>): Promise<Result> {
    Keyboard.dismiss();
    await flushStorageQueue(outboxStorage);
    return launch();
  }

  async function pickFiles(source: FileSource, launchPicker: () => Promise<PickResult>) {
    setErrorMessage(undefined);
    const result = await leaveApp(launchPicker);
    setDeniedSource(result.status === 'denied' ? source : undefined);
    if (result.status === 'failed') {
      setErrorMessage(t(`photos.sources.${source}.failed`));
    }

    const files = [];
    for (const pickedFile of result.status === 'picked' ? result.files : []) {
      try {
        files.push(
          await dispatch(stageFile(pickedFile, source === 'files' ? 'document' : 'photo')),
        );
      } catch (error) {
        setErrorMessage(getErrorMessage(error));
      }
    }
    if (files.length > 0) {
      latestOnPicked.current(files);
    }
  }

  const { run, isBusy } = useAsyncAction(pickFiles, setErrorMessage);
  return {
    takePhoto: () => run('camera', () => photoPicker.takePhoto()),
    choosePhotos: () => run('library', () => photoPicker.choosePhotos(maxCount)),
    chooseDocument: () => run('files', () => documentPicker.pickDocument()),
    openSettings: () => leaveApp(openSettings),
    isBusy,
    deniedSource,
    errorMessage,
  };
}
