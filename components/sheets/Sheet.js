import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, useCallback, useEffect, useLayoutEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS } from '../../constants/colors';
import { MOTION_DURATION_MS, PAGE_MARGIN, RADII, SPACING } from '../../constants/layout';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useToast } from '../../hooks/useToast';
import IconButton from '../IconButton';
import IconTile from '../IconTile';
import Row from '../Row';
import Text from '../Text';
import SheetHandle from './SheetHandle';

export const IsInSheetContext = createContext(false);

const ANIMATION = { duration: MOTION_DURATION_MS };
const TALL_SNAP_POINTS = ['92%'];

/**
 * A bottom sheet that is open for as long as it is mounted. It fits and scrolls its content; with
 * `isTall` it fills the screen and `children` supply their own list. `isLocked` disables swiping
 * down. Content renders outside the screen's tree, so it cannot use `useRoute`.
 */
export default function Sheet({
  title,
  icon,
  tone,
  isTall = false,
  isLocked = false,
  onClose,
  children,
}) {
  const insets = useSafeAreaInsets();
  const showToast = useToast();
  const sheet = useRef(null);
  const latestOnClose = useRef(null);

  useLayoutEffect(() => {
    latestOnClose.current = onClose;
    // onDismiss also fires after unmounting, when it could close the next sheet.
    return () => {
      latestOnClose.current = null;
    };
  }, [onClose]);
  const requestClose = useCallback(() => latestOnClose.current?.(), []);

  useEffect(() => {
    Keyboard.dismiss();
    // A toast from an earlier action would cover the sheet's buttons.
    showToast(null);
    sheet.current.present();
  }, [showToast]);
  useAndroidBack(requestClose);

  const renderBackdrop = useCallback(
    // A pressBehavior of 0 stays open, so that only `onClose` decides.
    (props) => (
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.35}
        pressBehavior={0}
        onPress={requestClose}
      />
    ),
    [requestClose],
  );

  const content = (
    <IsInSheetContext value>
      <View
        role="dialog"
        aria-label={title}
        style={[
          styles.content,
          isTall ? styles.fill : { paddingBottom: insets.bottom + SPACING.lg },
        ]}
      >
        <Row gap="md">
          {icon && <IconTile icon={icon} tone={tone} />}
          <Text variant="heading" role="heading" numberOfLines={3} style={styles.fill}>
            {title}
          </Text>
          <IconButton
            icon="close"
            label="Close"
            color="secondary"
            style={styles.close}
            onPress={onClose}
          />
        </Row>
        {children}
      </View>
    </IsInSheetContext>
  );

  return (
    <BottomSheetModal
      ref={sheet}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + SPACING.sm}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      enableDynamicSizing={!isTall}
      enablePanDownToClose={!isLocked}
      keyboardBlurBehavior="restore"
      animationConfigs={ANIMATION}
      backdropComponent={renderBackdrop}
      backgroundComponent={null}
      handleComponent={SheetHandle}
      style={styles.sheet}
      onDismiss={requestClose}
    >
      {isTall ? (
        content
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">{content}</BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  sheet: {
    backgroundColor: COLORS.card,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  content: { gap: SPACING.md, paddingHorizontal: PAGE_MARGIN },
  fill: { flex: 1 },
  close: { marginRight: -10 },
});
