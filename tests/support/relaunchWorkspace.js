import { openWorkspace } from '../../services/session/openWorkspace';
import { registerCleanup } from './cleanup';

/** Closes `workspace` and opens what it stored. `services` override those of the last launch. */
export async function relaunchWorkspace(workspace, services) {
  workspace.close();
  const relaunched = await openWorkspace({ ...workspace.services, ...services }, workspace.uid);
  registerCleanup(relaunched.close);
  return { ...relaunched, settings: workspace.settings };
}
