import Notice from './Notice';

/** Says why a closed `project` has no controls. Nothing for an open one. */
export default function ClosedProjectNotice({ project, style }) {
  if (project.stage !== 'closed') return null;
  return (
    <Notice
      icon="lock-closed-outline"
      message="This project is closed, so this is read-only."
      style={style}
    />
  );
}
