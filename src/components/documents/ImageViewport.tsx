import { useState } from 'react';
import { type LayoutRectangle, View } from 'react-native';
import { ZoomableImage } from '../photos/ZoomableImage';

/** A zoomable image that fills the space available to it. */
export function ImageViewport({ uri, label }: { uri: string; label: string }) {
  const [layout, setLayout] = useState<LayoutRectangle>();
  return (
    <View
      className="flex-1 overflow-hidden"
      onLayout={event => setLayout(event.nativeEvent.layout)}
    >
      {layout && (
        <ZoomableImage
          uri={uri}
          label={label}
          size={{ width: layout.width, height: layout.height }}
        />
      )}
    </View>
  );
}
