import type { DocumentPicker, PhotoPicker, PickResult } from '../../src/services/FilePickers';
import type { FakeFileStore } from './FakeFileStore';
import { buildFileBytes } from './fileBytes';

interface QueuedFile {
  bytes: Uint8Array;
  name?: string;
}

type EmptyStatus = Exclude<PickResult['status'], 'picked'>;

/** Each launch consumes one queued result, and is cancelled when the queue is empty. */
export class FakeFilePicker implements PhotoPicker, DocumentPicker {
  readonly launches: ('camera' | 'library' | 'document')[] = [];
  private readonly queue: (QueuedFile[] | EmptyStatus)[] = [];

  constructor(private readonly fileStore: FakeFileStore) {}

  queuePhoto() {
    this.queueFiles({ bytes: buildFileBytes('jpeg'), name: 'photo.jpg' });
  }

  /** Queues one result that holds all of `files`. */
  queueFiles(...files: QueuedFile[]) {
    this.queue.push(files);
  }

  queueStatus(status: EmptyStatus) {
    this.queue.push(status);
  }

  async takePhoto() {
    this.launches.push('camera');
    return this.dequeueResult(1);
  }

  async choosePhotos(maxCount: number) {
    this.launches.push('library');
    return this.dequeueResult(maxCount);
  }

  async pickDocument() {
    this.launches.push('document');
    return this.dequeueResult(1);
  }

  private dequeueResult(maxCount: number): PickResult {
    const entry = this.queue.shift() ?? 'cancelled';
    if (typeof entry === 'string') {
      return { status: entry };
    }
    const files = entry.slice(0, maxCount).map(({ bytes, name }) => ({
      uri: this.fileStore.addCachedFile(bytes),
      name: name ?? null,
    }));
    return { status: 'picked', files };
  }
}
