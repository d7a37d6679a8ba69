// UNIMPLEMENTED
export default function PermitWarningBadge() {
  return null;
}
