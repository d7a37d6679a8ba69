import { seedSampleFirm } from '../../dev/seed/seedSampleFirm';
import {
  createRecord,
  createRecordId,
  deleteRecord,
  updateRecord,
} from '../../domain/records/changes';
import { selectRecord } from '../../domain/records/selectors';
import { createStatusChange, selectStatus } from '../../domain/statusUpdates';
import { openSyncedWorkspace, waitUntilSynced } from '../support/emulatorClient';
import { waitUntil } from '../support/waitUntil';

let sample;

beforeEach(async () => {
  sample = await seedSampleFirm({ emailDomain: `${createRecordId()}.example.com` });
});

test('a collaborator’s status update on the owner’s task reaches the owner', async () => {
  const projectId = sample.projects.kitchenRewire.id;
  const owner = await openSyncedWorkspace(sample.firm.owner);
  const collaborator = await openSyncedWorkspace(sample.crew[0]);
  const change = createRecord('tasks', { projectId, title: 'Chase walls', position: 1 });
  await owner.store.commit({ label: 'Add task', changes: [change] });
  const task = await waitUntil(() =>
    selectRecord(collaborator.store.getState(), 'tasks', change.id, projectId),
  );

  await collaborator.store.commit((state) => ({
    label: 'Finish task',
    changes: [createStatusChange(state, task, 'done')],
  }));

  await waitUntil(() => selectStatus(owner.store.getState(), task) !== 'todo');
  expect(selectStatus(owner.store.getState(), task)).toBe('done');
});

test('the rules accept the owner’s project and company edits', async () => {
  const { kitchenRewire, carCharger, gardenOffice } = sample.projects;
  const owner = await openSyncedWorkspace(sample.firm.owner);
  const changes = [
    updateRecord('companies', sample.firm.company, { taxRatePct: 5 }),
    updateRecord('projects', kitchenRewire, { stage: 'closed' }),
    updateRecord('projects', gardenOffice, { stage: 'completion' }),
    updateRecord('projects', carCharger, { deleted: true, deletedAt: Date.now() }),
    createRecord('projects', {
      title: 'New',
      lat: 1,
      lng: 2,
      clientId: 'c',
      clientName: 'C',
      startDate: '2027-01-01',
    }),
    deleteRecord('participants', sample.clients.cafe),
  ];

  for (const change of changes) await owner.store.commit({ label: 'Edit', changes: [change] });

  await waitUntilSynced(owner);
  expect(owner.store.getState().outbox).toEqual([]);
});
