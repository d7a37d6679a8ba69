import { StyleSheet, useWindowDimensions, View } from 'react-native';
import BrandMark from '../../../components/BrandMark';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import Text from '../../../components/Text';
import { SPACING } from '../../../constants/layout';
import BlueprintBackdrop from './BlueprintBackdrop';

const TALL_SCREEN_HEIGHT = 800;

/** The branded frame of the screens that come before the map. `isCompact` suits a long form. */
export default function AccountScreen({ title, subtitle, isCompact = false, children }) {
  const { height } = useWindowDimensions();
  const isTall = !isCompact && height >= TALL_SCREEN_HEIGHT;
  return (
    <Screen
      background="card"
      backdrop={<BlueprintBackdrop planTop={isTall ? 78 : 0} />}
      showsSyncBanner={false}
    >
      <ScrollContent contentStyle={[styles.content, isTall && styles.tallContent]}>
        <BrandMark />
        <View style={styles.titles}>
          <Text variant="display" role="heading">
            {title}
          </Text>
          <Text variant="row" weight="regular" color="secondary">
            {subtitle}
          </Text>
        </View>
        {children}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.xl },
  tallContent: { paddingTop: 84 },
  titles: { gap: 2, marginBottom: SPACING.md },
});
