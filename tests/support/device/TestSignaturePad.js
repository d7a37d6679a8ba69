// UNIMPLEMENTED
export default function TestSignaturePad() {
  return null;
}
