import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import { useDownloadedFile } from '../../hooks/useDownloadedFile';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useColors } from '../../theme/colors';
import { Notice } from '../common/Notice';
import { ZoomableImage, type ZoomableImageProps } from './ZoomableImage';

interface PhotoPageProps extends Pick<ZoomableImageProps, 'size' | 'onZoomChange'> {
  photoId: string;
}

/** One page of PhotoViewer. It shows the thumbnail until the original is on the phone. */
export function PhotoPage({ photoId, size, onZoomChange }: PhotoPageProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const isOnline = useIsOnline();
  const { file, error, retry } = useDownloadedFile(photoId);
  const thumbnail = useDownloadedFile(photoId, { size: 'thumbnail' });
  const uri = (file ?? thumbnail.file)?.uri;

  return (
    <View className="items-center justify-center" style={size}>
      {uri ? (
        <ZoomableImage
          uri={uri}
          label={t('photos.photo')}
          size={size}
          onZoomChange={onZoomChange}
        />
      ) : null}
      {!file && !error && (
        <View className="absolute rounded-full bg-black/50 p-3">
          <ActivityIndicator aria-label={t('common.loading')} color={colors['on-brand']} />
        </View>
      )}
      {error ? (
        <View className="absolute bottom-0 w-full max-w-content px-4">
          <Notice
            tone="neutral"
            icon="image-off-outline"
            message={isOnline ? getErrorMessage(error) : t('photos.notSaved')}
            action={{ label: t('common.actions.retry'), onPress: retry }}
          />
        </View>
      ) : null}
    </View>
  );
}
