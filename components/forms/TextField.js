import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { COLORS } from '../../constants/colors';
import { CONTROL_HEIGHT, SPACING } from '../../constants/layout';
import { FONTS } from '../../constants/typography';
import { IsInSheetContext } from '../sheets/Sheet';
import Text from '../Text';
import Field, { controlStyles } from './Field';

/** `suffix` is a unit; `leading` and `trailing` are elements. Other props go to TextInput. */
export default function TextField({
  label,
  hint,
  error,
  suffix,
  leading,
  trailing,
  style,
  boxStyle,
  onFocus,
  onBlur,
  ...props
}) {
  const Input = useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <View
        style={[
          controlStyles.box,
          Boolean(error) && controlStyles.invalid,
          isFocused && controlStyles.focused,
          boxStyle,
        ]}
      >
        {leading}
        <Input
          aria-label={label}
          placeholderTextColor={COLORS.muted}
          maxFontSizeMultiplier={2}
          // The field grows instead, which lets iOS scroll the form to keep the caret above the keyboard.
          scrollEnabled={false}
          returnKeyType={props.multiline ? undefined : 'done'}
          style={[styles.input, props.multiline && styles.multiline]}
          onFocus={() => {
            setIsFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          {...props}
        />
        {Boolean(suffix) && (
          <Text variant="caption" style={styles.suffix}>
            {suffix}
          </Text>
        )}
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    paddingHorizontal: SPACING.md,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: COLORS.title,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 104,

    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
  suffix: { paddingRight: SPACING.md },
});
