import type { Asset } from '../../api/generatedApi';
import { ModuleIllustration } from '../illustrations/ModuleIllustration';
import { FileThumbnail } from '../photos/FileThumbnail';

/** The asset's photo, or its module's drawing if it has none. */
export function AssetThumbnail({ asset }: { asset: Asset }) {
  return asset.photoId ? (
    <FileThumbnail fileId={asset.photoId} />
  ) : (
    <ModuleIllustration moduleKey={asset.moduleKey} size={44} />
  );
}
