import { useImperativeHandle } from 'react';
import { View } from 'react-native';

// Sign with `fireEvent(screen.getByTestId('signature-pad'), 'change', base64)`.
export default function TestSignaturePad({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ clear: () => props.onChange(null) }));
  return <View testID="signature-pad" {...props} />;
}
