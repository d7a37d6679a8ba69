// UNIMPLEMENTED
export default function SignOutButton() {
  return null;
}
