import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS } from '../constants/colors';
import { useWorkspace } from '../hooks/useSession';
import SyncBanner from './SyncBanner';

/**
 * The frame of every screen: safe areas, keyboard avoidance and the sync banner. `header` is a
 * ScreenHeader or TabHeader and anything under it. `background` is a key of COLORS, and
 * `backdrop` is drawn behind the status bar.
 */
export default function Screen({
  header,
  background = 'page',
  backdrop,
  showsSyncBanner = true,
  children,
}) {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const isSignedIn = useWorkspace() !== null;
  return (
    <View
      style={[
        styles.screen,
        { backgroundColor: COLORS[background], paddingBottom: hasTabBar ? 0 : insets.bottom },
      ]}
    >
      {backdrop}
      {/* Android's edge-to-edge window does not resize, so both platforms need padding. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[{ paddingTop: insets.top }, header && styles.header]}>{header}</View>
        {isSignedIn && showsSyncBanner && <SyncBanner />}
        <View style={styles.fill}>{children}</View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  header: { backgroundColor: COLORS.card, borderBottomWidth: 1, borderBottomColor: COLORS.border },
});
