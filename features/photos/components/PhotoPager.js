import { useCallback, useImperativeHandle, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import PhotoPage from './PhotoPage';

const getPhotoKey = (photo) => photo.id;

/** Swipes through `photos`, keeping only the neighbours of `index` mounted. `ref` has `showPage(index)`. */
export default function PhotoPager({ ref, photos, index, onIndexChange }) {
  const list = useRef(null);
  const [pageSize, setPageSize] = useState(null);
  const [isZoomedById, setIsZoomedById] = useState({});
  const setIsZoomed = useCallback(
    (photoId, isZoomed) => setIsZoomedById((current) => ({ ...current, [photoId]: isZoomed })),
    [],
  );

  useImperativeHandle(ref, () => ({
    showPage: (pageIndex) => list.current?.scrollToIndex({ index: pageIndex, animated: false }),
  }));

  function handleLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    if (width > 0) setPageSize({ width, height });
  }

  function handleScroll({ nativeEvent }) {
    const pageIndex = Math.max(0, Math.round(nativeEvent.contentOffset.x / pageSize.width));
    if (pageIndex === index) return;
    onIndexChange(pageIndex);
  }

  return (
    <View testID="photo-pager" style={styles.pager} onLayout={handleLayout}>
      {pageSize && (
        <FlatList
          // Offsets are in pixels, so a new width needs a new list.
          key={pageSize.width}
          ref={list}
          horizontal
          pagingEnabled
          aria-label="Photos"
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          scrollEnabled={!isZoomedById[photos[index].id]}
          data={photos}
          keyExtractor={getPhotoKey}
          initialScrollIndex={index}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_, pageIndex) => ({
            index: pageIndex,
            length: pageSize.width,
            offset: pageSize.width * pageIndex,
          })}
          renderItem={({ item }) => (
            <View style={pageSize}>
              <PhotoPage photo={item} onZoomChange={setIsZoomed} />
            </View>
          )}
          scrollEventThrottle={16}
          onScroll={handleScroll}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
