import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../common/AppText';
import { BrandStatusBar } from '../common/BrandStatusBar';
import { IconButton } from '../common/IconButton';
import { MAX_HEADER_FONT_SCALE } from '../common/ScreenHeader';
import { PhotoPage } from './PhotoPage';

interface PhotoViewerProps {
  photoIds: string[];
  initialIndex: number;
  onClose(): void;
}

/** A full-screen, swipeable viewer that is open while mounted. */
export function PhotoViewer({ photoIds, initialIndex, onClose }: PhotoViewerProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width } = useSafeAreaFrame();
  const listRef = useRef<FlatList<string>>(null);
  const [height, setHeight] = useState(0);
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const total = photoIds.length;

  function showPhoto(offset: number) {
    const nextIndex = (index + offset + total) % total;
    listRef.current?.scrollToIndex({ index: nextIndex, animated: false });
    setIndex(nextIndex);
  }

  return (
    <Modal
      aria-label={t('photos.viewer')}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <BrandStatusBar />
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView>
        <View
          className="flex-1 bg-black"
          style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
          onAccessibilityEscape={onClose}
        >
          <View className="min-h-16 flex-row items-center gap-1 px-1">
            <IconButton
              icon="close"
              color="on-brand"
              label={t('common.actions.close')}
              onPress={onClose}
            />
            <AppText
              role="heading"
              aria-live="polite"
              variant="row"
              color="on-brand"
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {t('photos.position', { position: index + 1, total })}
            </AppText>
          </View>
          <FlatList
            ref={listRef}
            data={photoIds}
            keyExtractor={photoId => photoId}
            renderItem={({ item }) => (
              <PhotoPage photoId={item} size={{ width, height }} onZoomChange={setIsZoomed} />
            )}
            horizontal
            pagingEnabled
            tabIndex={0}
            scrollEnabled={!isZoomed}
            showsHorizontalScrollIndicator={false}
            initialScrollIndex={initialIndex}
            initialNumToRender={1}
            windowSize={3}
            getItemLayout={(_data, itemIndex) => ({
              index: itemIndex,
              length: width,
              offset: width * itemIndex,
            })}
            onLayout={event => setHeight(event.nativeEvent.layout.height)}
            onScroll={event => setIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
          />
          <View className="h-16 flex-row items-center justify-center gap-12">
            {total > 1 && !isZoomed && (
              <>
                <IconButton
                  icon="chevron-left"
                  color="on-brand"
                  label={t('photos.previous')}
                  onPress={() => showPhoto(-1)}
                />
                <IconButton
                  icon="chevron-right"
                  color="on-brand"
                  label={t('photos.next')}
                  onPress={() => showPhoto(1)}
                />
              </>
            )}
          </View>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
