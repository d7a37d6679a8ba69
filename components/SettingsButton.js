import { useNavigation } from '@react-navigation/native';
import { useUser } from '../hooks/useRecords';
import Avatar from './Avatar';
import IconButton from './IconButton';

export default function SettingsButton() {
  const navigation = useNavigation();
  const user = useUser();
  return (
    <IconButton
      label="Settings"

      onPress={() => navigation.navigate('Settings')}
    >
      <Avatar name={user?.name ?? ''} size={34} tone="blue" />
    </IconButton>
  );
}
