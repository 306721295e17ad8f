import { isPdf } from '../../utils/files';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { FileThumbnail } from '../photos/FileThumbnail';

interface FileTileProps {
  /** A server file id or a staged name. */
  fileId: string;
  mimeType: string;
  pdfIcon?: IconName;
}

/** A thumbnail for an image, and an icon for a PDF. */
export function FileTile({ fileId, mimeType, pdfIcon = 'file-pdf-box' }: FileTileProps) {
  return isPdf(mimeType) ? <IconTile icon={pdfIcon} /> : <FileThumbnail fileId={fileId} />;
}
