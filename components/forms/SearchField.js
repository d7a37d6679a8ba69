import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import Icon from '../Icon';
import IconButton from '../IconButton';
import TextField from './TextField';

export default function SearchField({ placeholder, value, onChangeText, trailing, ...props }) {
  return (
    <TextField
      aria-label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      leading={<Icon name="search-outline" color="secondary" style={styles.icon} />}
      trailing={
        value ? (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="muted"
            onPress={() => onChangeText('')}
          />
        ) : (
          trailing
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ icon: { marginLeft: SPACING.md } });
