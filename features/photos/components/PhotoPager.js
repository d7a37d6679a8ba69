import { useImperativeHandle, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import PhotoPage from './PhotoPage';

const getPhotoKey = (photo) => photo.id;

function PageList({ ref, photos, index, pageSize, onIndexChange }) {
  const list = useRef(null);
  // FlatList scrolls to a changed `initialScrollIndex` on its next layout, even during a swipe.
  const [initialIndex] = useState(index);
  const [isLockedById, setIsLockedById] = useState({});

  useImperativeHandle(ref, () => ({
    showPage: (pageIndex) => list.current.scrollToIndex({ index: pageIndex, animated: false }),
  }));

  function handleScroll({ nativeEvent }) {
    const pageIndex = Math.max(0, Math.round(nativeEvent.contentOffset.x / pageSize.width));
    if (pageIndex !== index) onIndexChange(pageIndex);
  }

  const renderPage = ({ item: photo }) => (
    <View style={pageSize}>
      <PhotoPage
        photo={photo}
        onScrollLockChange={(isLocked) =>
          setIsLockedById((current) => ({ ...current, [photo.id]: isLocked }))
        }
      />
    </View>
  );

  return (
    <FlatList
      ref={list}
      horizontal
      pagingEnabled
      aria-label="Photos"
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      scrollEnabled={!isLockedById[photos[index].id]}
      data={photos}
      keyExtractor={getPhotoKey}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(_, pageIndex) => ({
        index: pageIndex,
        length: pageSize.width,
        offset: pageSize.width * pageIndex,
      })}
      renderItem={renderPage}
      scrollEventThrottle={16}
      onScroll={handleScroll}
    />
  );
}

/** Swipes through `photos`, keeping only the neighbours of `index` mounted. `ref` has `showPage(index)`. */
export default function PhotoPager(props) {
  const [pageSize, setPageSize] = useState(null);

  function handleLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    if (width > 0) setPageSize({ width, height });
  }

  return (
    <View testID="photo-pager" style={styles.pager} onLayout={handleLayout}>
      {/* Offsets are in points, so a new width needs a new list. */}
      {pageSize && <PageList key={pageSize.width} pageSize={pageSize} {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
