import { useImperativeHandle, useRef } from 'react';
import SignatureCanvas from 'react-native-signature-canvas';
import { COLORS } from '../../constants/colors';

// The app draws its own frame and Clear button.
const WEB_STYLE = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas { border: none; box-shadow: none; }
  .m-signature-pad--body { bottom: 0; }
  .m-signature-pad--footer { display: none; }
`;

/**
 * Fills its parent. After each stroke it calls `onChange` with a PNG in base64, and after
 * `ref.clear()` with null. `onDrawingChange(isDrawing)` lets the parent stop scrolling.
 */
export default function SignaturePad({ ref, onChange, onDrawingChange }) {
  const canvas = useRef(null);
  useImperativeHandle(ref, () => ({ clear: () => canvas.current.clearSignature() }), []);

  function handleStrokeEnd() {
    onDrawingChange(false);
    canvas.current.readSignature();
  }

  return (
    <SignatureCanvas
      ref={canvas}
      webStyle={WEB_STYLE}
      penColor={COLORS.navy}
      minWidth={1}
      maxWidth={3}
      // Stops an Android ScrollView from taking the touch before `onBegin` crosses the bridge.
      nestedScrollEnabled
      onBegin={() => onDrawingChange(true)}
      onEnd={handleStrokeEnd}
      onOK={(dataUrl) => onChange(dataUrl.slice(dataUrl.indexOf(',') + 1))}
      onEmpty={() => onChange(null)}
      onClear={() => onChange(null)}
    />
  );
}
