import { act, fireEvent, screen } from '@testing-library/react-native';
import ProjectGate from '../../../components/ProjectGate';
import { createHandoverChecklistChanges } from '../../../domain/handover';
import { ownerRoutes } from '../../../navigation/routes/completionRoutes';
import { COLLABORATOR_ID } from '../../../tests/support/createLocalWorkspace';
import {
  createComponentWorkspace,
  renderWithWorkspace,
} from '../../../tests/support/renderWithWorkspace';
import { pressControl } from '../../../tests/support/userActions';
import CompletionSegment from './CompletionSegment';

async function renderSegment({ stage = 'completion', otherProjectCount = 0, ...options } = {}) {
  const workspace = await createComponentWorkspace(options);
  const { id: projectId } = await workspace.receiveProject({ stage });
  for (let index = 0; index < otherProjectCount; index += 1) await workspace.receiveProject();
  for (const { collection, id, fields } of createHandoverChecklistChanges(projectId, ['Keys back']))
    await workspace.receive(collection, { id, ...fields });
  await renderWithWorkspace(
    <ProjectGate projectId={projectId}>
      {(project) => <CompletionSegment project={project} />}
    </ProjectGate>,
    workspace,
    ownerRoutes,
  );

  return workspace;
}

test('the missing-feedback row opens the feedback form', async () => {
  await renderSegment();
  await pressControl('Close project');
  await pressControl(/^Client feedback/);
  expect(screen.getByRole('radio', { name: '5 stars' })).toBeOnTheScreen();
});

test('feedback needs a rating', async () => {
  await renderSegment();
  await pressControl(/^Add their rating/);
  await pressControl('Save');
  expect(screen.getByText('Choose 1 to 5 stars.')).toBeOnTheScreen();
});

test('ticking the last missing item in the sheet offers to close', async () => {
  await renderSegment();
  await pressControl(/^Add their rating/);
  await pressControl('4 stars', 'radio');
  await pressControl('Save');
  await pressControl('Close project');
  await pressControl('Keys back', 'checkbox');
  expect(screen.getByText('Ready to close')).toBeOnTheScreen();
});

test('a sign-off needs a signature', async () => {
  await renderSegment();
  await pressControl(/^Client sign-off/);
  await pressControl('Save sign-off');
  expect(screen.getByText('Sign in the box above.')).toBeOnTheScreen();
});

test('a saved sign-off shows its signature', async () => {
  await renderSegment();
  await pressControl(/^Client sign-off/);
  await act(async () => fireEvent(screen.getByTestId('signature-pad'), 'change', 'iVBORw0K'));
  await pressControl('Save sign-off');
  expect(await screen.findByLabelText('Client’s signature')).toBeOnTheScreen();
});

test('the handover PDF is shared under the project’s name', async () => {
  const { services } = await renderSegment();
  await pressControl(/^Handover PDF/);
  await screen.findByRole('button', { name: 'Share PDF', disabled: false });
  await pressControl('Share PDF');
  expect(services.device.sharing.shareFile.mock.calls[0][1].title).toBe('Handover Kitchen rewire');
});

test('a closed project offers only its PDF and reopening', async () => {
  await renderSegment({ stage: 'closed' });
  expect(screen.getAllByRole('button')).toEqual([
    screen.getByRole('button', { name: /^Handover PDF/ }),
    screen.getByRole('button', { name: 'Reopen project' }),
  ]);
});

test('reopening at the free limit opens the upgrade sheet', async () => {
  await renderSegment({ stage: 'closed', plan: 'free', otherProjectCount: 3 });
  await pressControl('Reopen project');
  expect(await screen.findByRole('heading', { name: 'Upgrade to Pro' })).toBeOnTheScreen();
});

test('a collaborator sees only the checklist', async () => {
  await renderSegment({ uid: COLLABORATOR_ID });
  expect(screen.getAllByRole('button')).toEqual([
    screen.getByRole('button', { name: /Keys back/ }),
  ]);
});
