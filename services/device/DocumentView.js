// UNIMPLEMENTED
export default function DocumentView() {
  return null;
}
