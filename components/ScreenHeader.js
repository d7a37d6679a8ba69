import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/layout';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';

/** Back, a title, and `children` as trailing actions. */
export default function ScreenHeader({ title, children }) {
  const navigation = useNavigation();
  return (
    <Row gap="xs" style={styles.header}>
      <IconButton icon="chevron-back" label="Back" size={24} onPress={() => navigation.goBack()} />
      <Text
        variant="heading"
        role="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, paddingLeft: 6, paddingRight: SPACING.sm },
  title: { flex: 1 },
});
