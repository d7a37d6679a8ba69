// UNIMPLEMENTED
export default function InvitationGate({ children }) {
  return children;
}
