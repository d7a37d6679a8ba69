// UNIMPLEMENTED
export function useDeleteProject() {
  return () => null;
}
