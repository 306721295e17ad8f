import pLimit from 'p-limit';
import { addHeading } from '../../pdf/blocks.js';
import type { PageLayout } from '../../pdf/PageLayout.js';
import { drawText } from '../../pdf/text.js';
import { PAGE, TEXT_STYLES, TONES } from '../../pdf/theme.js';
import type { FileStorage } from '../../storage/fileStorage.js';
import { resizeImage } from '../files/content.js';

const PHOTO_SIZE_PX = 1200;
const COLUMN_COUNT = 2;
const GAP = 11;
const FRAME_WIDTH = (PAGE.contentWidth - GAP) / COLUMN_COUNT;
const FRAME_HEIGHT = 192;
const ROW_HEIGHT = FRAME_HEIGHT + 24;

const limitDecoding = pLimit(1);

async function readResizedPhoto(fileStorage: FileStorage, fileId: string): Promise<Buffer> {
  // Upload accepts a JPEG that lacks its last bytes, which a strict decode at this size refuses.
  return resizeImage(await fileStorage.readFile(fileId), PHOTO_SIZE_PX, 'none');
}

/** Adds a section of numbered, uncropped photos, unless `photoIds` is empty. */
export async function addPhotos(
  layout: PageLayout,
  fileStorage: FileStorage,
  photoIds: string[],
): Promise<void> {
  if (photoIds.length === 0) {
    return;
  }
  const { document } = layout;
  const photos = await Promise.all(
    photoIds.map(id => limitDecoding(readResizedPhoto, fileStorage, id)),
  );
  addHeading(layout, 'Photos', ROW_HEIGHT + 30);
  for (let firstIndex = 0; firstIndex < photos.length; firstIndex += COLUMN_COUNT) {
    layout.addBlock(ROW_HEIGHT, y => {
      photos.slice(firstIndex, firstIndex + COLUMN_COUNT).forEach((photo, columnIndex) => {
        const x = PAGE.left + columnIndex * (FRAME_WIDTH + GAP);
        const text = `Photo ${firstIndex + columnIndex + 1} of ${photos.length}`;
        document.rect(x, y, FRAME_WIDTH, FRAME_HEIGHT).fill(TONES.neutral.fill);
        document.image(photo, x, y, {
          fit: [FRAME_WIDTH, FRAME_HEIGHT],
          align: 'center',
          valign: 'center',
        });
        drawText(document, y + FRAME_HEIGHT + 4, { text, x, style: TEXT_STYLES.caption });
      });
    });
  }
}
