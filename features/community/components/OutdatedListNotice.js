import { StyleSheet } from 'react-native';
import Notice from '../../../components/Notice';
import { SPACING } from '../../../constants/layout';

/** Shown above the items of a `useCachedList` list whose last request failed. */
export default function OutdatedListNotice({ list }) {
  if (list.status !== 'failed' || list.items.length === 0) return null;
  return (
    <Notice
      kind="warning"
      message="Couldn’t check for anything new, so this may be out of date."
      action={{ label: 'Retry', onPress: list.refresh }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: SPACING.md } });
