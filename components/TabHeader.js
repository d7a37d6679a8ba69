import { StyleSheet } from 'react-native';
import { PAGE_MARGIN, SPACING } from '../constants/layout';
import Row from './Row';
import SettingsButton from './SettingsButton';
import Text from './Text';

/** A tab's title, `children` as actions, and the avatar that opens Settings. */
export default function TabHeader({ title, children }) {
  return (
    <Row gap="xs" style={styles.header}>
      <Text variant="tabTitle" role="heading" maxFontSizeMultiplier={1.4} style={styles.title}>
        {title}
      </Text>
      {children}
      <SettingsButton />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingLeft: PAGE_MARGIN, paddingRight: SPACING.md },
  title: { flex: 1 },
});
