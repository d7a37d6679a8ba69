import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, SPACING } from '../../constants/layout';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Text from '../Text';
import Touchable from '../Touchable';
import Field, { controlStyles } from './Field';

/** A field that shows `text` and opens a picker. With `onClear`, a chosen value can be removed. */
export default function SelectField({
  label,
  text,
  placeholder = 'Choose',
  icon = 'chevron-down',
  hint,
  error,
  style,
  onPress,
  onClear,
}) {
  const isClearable = Boolean(onClear && text);
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <View style={[controlStyles.box, Boolean(error) && controlStyles.invalid]}>
        <Touchable
          aria-label={`${label}: ${text || placeholder}`}
          style={[styles.button, isClearable && styles.clearable]}
          onPress={onPress}
        >
          <Text
            variant="row"
            weight="regular"
            color={text ? 'title' : 'muted'}
            numberOfLines={2}
            style={styles.text}
          >
            {text || placeholder}
          </Text>
          {!isClearable && <Icon name={icon} size={18} color="muted" />}
        </Touchable>
        {isClearable && (
          <IconButton
            icon="close-circle"
            label={`Clear ${label}`}
            size={18}
            color="muted"
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: CONTROL_HEIGHT - 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
  clearable: { paddingRight: 0 },
  text: { flex: 1 },
});
