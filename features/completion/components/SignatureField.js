import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import Field, { controlStyles } from '../../../components/forms/Field';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import TextButton from '../../../components/TextButton';
import { COLORS } from '../../../constants/colors';
import { SPACING } from '../../../constants/layout';
import { useServices } from '../../../hooks/useServices';

/** The form's `signature` is a PNG in base64, or null. `onDrawingChange` brackets each stroke. */
export default function SignatureField({ form, onDrawingChange }) {
  const { SignaturePad } = useServices().device;
  const { field, fieldState } = useController({ control: form.control, name: 'signature' });
  const pad = useRef(null);
  const error = fieldState.error?.message;

  function handleDrawingChange(isDrawing) {
    // Dismissing during a stroke would move the pad under the finger.
    if (!isDrawing) Keyboard.dismiss();
    onDrawingChange(isDrawing);
  }

  return (
    <Field label="Signature" error={error}>
      <View style={[controlStyles.box, styles.frame, Boolean(error) && controlStyles.invalid]}>
        <View style={styles.pad}>
          <SignaturePad ref={pad} onChange={field.onChange} onDrawingChange={handleDrawingChange} />
        </View>
        <Row justify="space-between" style={styles.baseline}>
          <Text variant="caption">Sign above with a finger</Text>
          <TextButton
            label="Clear"
            aria-label="Clear signature"
            onPress={() => pad.current.clear()}
          />
        </Row>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'column', alignItems: 'stretch', overflow: 'hidden' },
  pad: { aspectRatio: 2 },
  baseline: { marginHorizontal: SPACING.md, borderTopWidth: 1, borderTopColor: COLORS.inputBorder },
});
