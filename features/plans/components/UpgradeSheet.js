// UNIMPLEMENTED
export default function UpgradeSheet() {
  return null;
}
