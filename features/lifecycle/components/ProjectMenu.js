// UNIMPLEMENTED
export default function ProjectMenu() {
  return null;
}
