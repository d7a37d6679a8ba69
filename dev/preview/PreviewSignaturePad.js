import { useImperativeHandle, useRef } from 'react';
import { COLORS } from '../../constants/colors';

const SIZE = { width: 900, height: 450 };
const STYLE = { position: 'absolute', width: '100%', height: '100%', touchAction: 'none' };
const PEN = { strokeStyle: COLORS.navy, lineWidth: 6, lineCap: 'round', lineJoin: 'round' };

function getCanvasPoint({ currentTarget, nativeEvent }) {
  const scale = SIZE.width / currentTarget.clientWidth;
  return [nativeEvent.offsetX * scale, nativeEvent.offsetY * scale];
}

/** A plain canvas with the interface of services/device/SignaturePad.js. */
export default function PreviewSignaturePad({ ref, onChange, onDrawingChange }) {
  const canvas = useRef(null);
  const getContext = () => Object.assign(canvas.current.getContext('2d'), PEN);

  useImperativeHandle(ref, () => ({
    clear() {
      getContext().clearRect(0, 0, SIZE.width, SIZE.height);
      onChange(null);
    },
  }));

  function startStroke(event) {
    canvas.current.setPointerCapture(event.pointerId);
    getContext().beginPath();
    getContext().moveTo(...getCanvasPoint(event));
    onDrawingChange(true);
  }

  function extendStroke(event) {
    if (!canvas.current.hasPointerCapture(event.pointerId)) return;
    getContext().lineTo(...getCanvasPoint(event));
    getContext().stroke();
  }

  function endStroke() {
    onDrawingChange(false);
    onChange(canvas.current.toDataURL().split(',')[1]);
  }

  return (
    <canvas
      ref={canvas}
      role="img"
      aria-label="Signature pad"
      {...SIZE}
      style={STYLE}
      onPointerDown={startStroke}
      onPointerMove={extendStroke}
      onLostPointerCapture={endStroke}
    />
  );
}
