// UNIMPLEMENTED
export default function SignaturePad() {
  return null;
}
