import { Image, StyleSheet, View } from 'react-native';
import { useDownloadedFile } from '../../hooks/useDownloadedFile';
import { Icon } from '../common/Icon';

interface FileThumbnailProps {
  /** A server file id or a staged name. */
  fileId: string;
  /** The side in points. */
  size?: number;
}

/** Decorative: the row or button around it carries the label. */
export function FileThumbnail({ fileId, size = 44 }: FileThumbnailProps) {
  const { file, error } = useDownloadedFile(fileId, { size: 'thumbnail' });
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-control bg-surface-muted"
      style={{ width: size, height: size }}
    >
      <Icon name={error ? 'image-off-outline' : 'image-outline'} size={24} color="border-input" />
      {file && <Image source={{ uri: file.uri }} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
