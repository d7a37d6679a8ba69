import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../constants/layout';
import Row from './Row';
import Text from './Text';
import TextButton from './TextButton';

/** `action` is `{ label, accessibilityLabel, onPress }`, or falsy for none. */
export default function SectionHeader({ title, detail, action }) {
  return (
    <Row style={styles.header}>
      <Row align="baseline" wraps style={styles.titles}>
        <Text variant="section" role="heading" style={styles.title}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="caption" isTabular>
            {detail}
          </Text>
        )}
      </Row>
      {action && (
        <TextButton
          label={action.label}
          aria-label={action.accessibilityLabel ?? action.label}
          onPress={action.onPress}
          style={styles.action}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_TARGET },
  titles: { flex: 1, rowGap: 0 },
  title: { flexShrink: 1 },
  action: { justifyContent: 'flex-end' },
});
