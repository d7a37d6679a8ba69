import { createLocalWorkspace, OWNER_ID } from '../../../tests/support/createLocalWorkspace';
import { selectActiveJobs, selectClosedJobs } from './jobSelectors';

test('a job shows Execution once a task has started', async () => {
  const { store, receive, receiveProject } = await createLocalWorkspace();
  const project = await receiveProject({ stage: 'planning' });
  await store.loadProjects([project.id]);

  await receive('statusUpdates', {
    id: `task-1_${OWNER_ID}`,
    projectId: project.id,
    recordId: 'task-1',
    status: 'doing',
    changedAt: 1,
    startedAt: 1,
  });

  expect(selectActiveJobs(store.getState())[0].stage).toBe('execution');
});

test('a job keeps its reference when another project arrives', async () => {
  const { store, receiveProject } = await createLocalWorkspace();
  await receiveProject();
  const [job] = selectActiveJobs(store.getState());

  await receiveProject({ title: 'Car charger' });

  expect(selectActiveJobs(store.getState())).toContain(job);
});

test('a deleted project is neither an active nor a closed job', async () => {
  const { store, receiveProject } = await createLocalWorkspace();
  await receiveProject({ deleted: true });
  await receiveProject({ deleted: true, stage: 'closed' });

  expect([...selectActiveJobs(store.getState()), ...selectClosedJobs(store.getState())]).toEqual(
    [],
  );
});
