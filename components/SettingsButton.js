import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../constants/layout';
import { useUser } from '../hooks/useRecords';
import Avatar from './Avatar';
import Touchable from './Touchable';

export default function SettingsButton() {
  const navigation = useNavigation();
  const user = useUser();
  return (
    <Touchable
      aria-label="Settings"
      style={styles.button}
      onPress={() => navigation.navigate('Settings')}
    >
      <Avatar name={user?.name ?? ''} size={34} tone="blue" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
