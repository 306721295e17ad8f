import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../common/Icon';
import { FileThumbnail } from './FileThumbnail';
import { PhotoViewer } from './PhotoViewer';

const THUMBNAIL_SIZE = 88;

interface PhotoGalleryProps {
  /** Server file ids or staged names. */
  photoIds: string[];
  /** Adds a remove button to each photo. */
  onRemove?(photoId: string): void;
}

/** Thumbnails that open a full-screen viewer. */
export function PhotoGallery({ photoIds, onRemove }: PhotoGalleryProps) {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number>();
  if (photoIds.length === 0) {
    return null;
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      {photoIds.map((photoId, index) => (
        <View key={photoId}>
          <Pressable
            role="button"
            aria-label={t('photos.position', { position: index + 1, total: photoIds.length })}
            onPress={() => setOpenIndex(index)}
            className="active:opacity-70"
          >
            <FileThumbnail fileId={photoId} size={THUMBNAIL_SIZE} />
          </Pressable>
          {onRemove && (
            <Pressable
              role="button"
              aria-label={t('photos.remove', { position: index + 1 })}
              onPress={() => onRemove(photoId)}
              className="absolute -right-2 -top-2 h-touch w-touch items-center justify-center active:opacity-70"
            >
              <View className="h-6 w-6 items-center justify-center rounded-full border border-on-brand bg-banner">
                <Icon name="close" size={16} color="on-brand" />
              </View>
            </Pressable>
          )}
        </View>
      ))}
      {openIndex !== undefined && (
        <PhotoViewer
          photoIds={photoIds}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(undefined)}
        />
      )}
    </View>
  );
}
