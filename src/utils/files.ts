import { t } from '../i18n';
import { joinDetails } from './text';
import { MAX_NAME_LENGTH } from './validation';

export const PDF_MIME_TYPE = 'application/pdf';
const BYTES_PER_KILOBYTE = 1024;

export function isPdf(mimeType: string): boolean {
  return mimeType === PDF_MIME_TYPE;
}

function formatFileSize(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / BYTES_PER_KILOBYTE);
  return kilobytes < 1000
    ? t('documents.file.kilobytes', { size: kilobytes })
    : t('documents.file.megabytes', { size: Number((kilobytes / BYTES_PER_KILOBYTE).toFixed(1)) });
}

/** "PDF · 1.2 MB" */
export function describeFile({ mimeType, byteCount }: { mimeType: string; byteCount: number }) {
  const kind = t(isPdf(mimeType) ? 'documents.file.pdf' : 'documents.file.photo');
  return joinDetails(kind, formatFileSize(byteCount));
}

/** "gas_record-lodge_9.pdf" gives "Gas record lodge 9". A hyphen before a digit is kept. */
export function suggestTitle(fileName: string): string {
  const title = fileName
    .replace(/\.pdf$/i, '')
    .replace(/([_\s]|-(?=[a-z]))+/gi, ' ')
    .trim();
  return title.charAt(0).toUpperCase() + title.slice(1, MAX_NAME_LENGTH);
}
