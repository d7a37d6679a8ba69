import { useCommand } from '../../../hooks/useCommand';
import { useToast } from '../../../hooks/useToast';

/** Returns `run(subject, message)`, whose toast offers `undoCommand` on the same `subject`. */
export function useUndoableCommand(command, undoCommand) {
  const run = useCommand(command);
  const undo = useCommand(undoCommand);
  const showToast = useToast();
  return async (subject, message) => {
    const { isSuccess } = await run(subject);
    if (isSuccess) showToast({ message, action: { label: 'Undo', onPress: () => undo(subject) } });
  };
}
