export interface PickedFile {
  /** A temporary location; pass it to `FileStore.importFile` at once. */
  uri: string;
  name: string | null;
}

export type PickResult =
  | { status: 'picked'; files: PickedFile[] }
  | { status: 'cancelled' }
  | { status: 'denied' }
  | { status: 'failed' };

/** Photos are resized to at most 2048 pixels on the longer side. */
export interface PhotoPicker {
  takePhoto(): Promise<PickResult>;
  choosePhotos(maxCount: number): Promise<PickResult>;
}

export interface DocumentPicker {
  /** Offers one PDF, JPEG or PNG. Some providers ignore the filter, so check the content. */
  pickDocument(): Promise<PickResult>;
}
