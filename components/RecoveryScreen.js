import { StyleSheet } from 'react-native';
import EmptyState from './EmptyState';
import Screen from './Screen';
import ScrollContent from './ScrollContent';

export default function RecoveryScreen({ onRetry }) {
  return (
    <Screen showsSyncBanner={false}>
      <ScrollContent contentStyle={styles.content}>
        <EmptyState
          icon="build-outline"
          tone="orange"
          title="Setout hit a snag"
          message="Everything you saved is still on this phone. If this keeps happening, check that the phone has free storage and that the app is up to date."
          action={{ label: 'Reopen Setout', onPress: onRetry }}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
