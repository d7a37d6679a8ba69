import { countDaysUntilPurge, selectDeletedProjects } from '../../../domain/deletedProjects';
import { selectCloseBlockers, selectHandoverItems } from '../../../domain/handover';
import { deleteRecord } from '../../../domain/records/changes';
import { selectRecord } from '../../../domain/records/selectors';
import { selectRunningEntry } from '../../../domain/timers';
import { completeHandover } from '../../../tests/support/completeHandover';
import { createLocalWorkspace } from '../../../tests/support/createLocalWorkspace';
import { toggleChecklistItem } from '../../checklists/services/checklistCommands';
import { saveClientFeedback, saveReviewNotes } from '../../completion/services/completionCommands';
import {
  closeProject,
  deleteProject,
  moveToCompletion,
  ProjectLimitError,
  reopenProject,
  restoreProject,
  revertStage,
} from './lifecycleCommands';

const DAY_MS = 86400000;

async function createJob({ fields = { stage: 'planning' }, ...options } = {}) {
  const workspace = await createLocalWorkspace(options);
  const project = await workspace.receiveProject(fields);
  const { getState } = workspace.store;
  return {
    workspace,
    project,
    getState,
    getProject: () => selectRecord(getState(), 'projects', project.id),
    listItemTexts: () => selectHandoverItems(getState(), project.id).map((item) => item.text),
  };
}

async function createJobAtFreeLimit(fields) {
  const job = await createJob({ plan: 'free', fields });
  for (const title of ['One', 'Two', 'Three']) await job.workspace.receiveProject({ title });
  return job;
}

describe('moveToCompletion', () => {
  test('sets the stage', async () => {
    const { workspace, project, getProject } = await createJob();
    await moveToCompletion(workspace, project);
    expect(getProject().stage).toBe('completion');
  });

  test('starts the checklist from the company’s default', async () => {
    const company = { handoverItems: ['Board labelled', 'Keys back'] };
    const { workspace, project, listItemTexts } = await createJob({ company });
    await moveToCompletion(workspace, project);
    expect(listItemTexts()).toEqual(['Board labelled', 'Keys back']);
  });

  test('keeps the edits to a checklist that exists', async () => {
    const company = { handoverItems: ['Board labelled', 'Keys back'] };
    const { workspace, project, getState, listItemTexts } = await createJob({ company });
    await moveToCompletion(workspace, project);
    const changes = [
      deleteRecord('checklistItems', selectHandoverItems(getState(), project.id)[0]),
    ];
    await workspace.store.commit({ label: 'Delete', changes });
    await moveToCompletion(workspace, project);
    expect(listItemTexts()).toEqual(['Keys back']);
  });

  test('can be undone', async () => {
    const { workspace, project, getProject } = await createJob();
    await moveToCompletion(workspace, project);
    await revertStage(workspace, project);
    expect(getProject().stage).toBe('planning');
  });
});

describe('closeProject', () => {
  test('closes with feedback and every item ticked', async () => {
    const { workspace, project, getProject } = await createJob();
    await completeHandover(workspace, project);
    await closeProject(workspace, project);
    expect(getProject().stage).toBe('closed');
  });

  test('refuses with an unticked item', async () => {
    const { workspace, project } = await createJob();
    const [item] = await completeHandover(workspace, project);
    await toggleChecklistItem(workspace, item);
    await expect(closeProject(workspace, project)).rejects.toThrow('Tick every handover item');
  });

  test('refuses when the checklist was never started', async () => {
    const { workspace, project } = await createJob({ fields: { stage: 'completion' } });
    await saveClientFeedback(workspace, project, { rating: 4 });
    await expect(closeProject(workspace, project)).rejects.toThrow('Tick every handover item');
  });

  test('refuses when every item was deleted', async () => {
    const { workspace, project } = await createJob();
    const items = await completeHandover(workspace, project);
    const changes = items.map((item) => deleteRecord('checklistItems', item));
    await workspace.store.commit({ label: 'Delete', changes });
    await expect(closeProject(workspace, project)).rejects.toThrow('Tick every handover item');
  });

  test('does not count review notes as client feedback', async () => {
    const { workspace, project, getState } = await createJob();
    await saveReviewNotes(workspace, project, { reviewNotes: 'Overran by a day' });
    expect(selectCloseBlockers(getState(), project.id).needsFeedback).toBe(true);
  });
});

describe.each([
  ['closeProject', closeProject],
  ['deleteProject', deleteProject],
])('%s', (name, command) => {
  async function runWithTimer(getTimerProject) {
    const { workspace, project, getState } = await createJob();
    const { id: projectId } = await getTimerProject(workspace, project);
    await workspace.receive('timeEntries', { projectId, start: Date.now() - 60000 });
    await completeHandover(workspace, project);
    await command(workspace, project);
    return selectRunningEntry(getState());
  }

  test('stops the user’s timer on the project', async () => {
    expect(await runWithTimer((workspace, project) => project)).toBeUndefined();
  });

  test('leaves a timer on another project running', async () => {
    expect(await runWithTimer((workspace) => workspace.receiveProject())).toBeDefined();
  });
});

describe('reopenProject', () => {
  test('a double tap on the last free slot is not refused', async () => {
    const job = await createJob({ plan: 'free', fields: { stage: 'closed' } });
    for (const title of ['One', 'Two']) await job.workspace.receiveProject({ title });
    await reopenProject(job.workspace, job.project);
    await expect(reopenProject(job.workspace, job.project)).resolves.toBeDefined();
  });

  test('returns to Completion', async () => {
    const { workspace, project, getProject } = await createJob({ fields: { stage: 'closed' } });
    await reopenProject(workspace, project);
    expect(getProject().stage).toBe('completion');
  });

  test('respects the free limit', async () => {
    const { workspace, project } = await createJobAtFreeLimit({ stage: 'closed' });
    await expect(reopenProject(workspace, project)).rejects.toThrow(ProjectLimitError);
  });
});

describe('deleted projects', () => {
  test('a deleted project is listed for restoring', async () => {
    const { workspace, project, getState } = await createJob();
    await deleteProject(workspace, project);
    expect(selectDeletedProjects(getState())).toMatchObject([{ id: project.id }]);
  });

  test('a purged project is not listed', async () => {
    const { workspace, project, getState } = await createJob();
    const tombstone = { id: project.id, purged: true, deleted: true, assigneeIds: [] };
    await workspace.receiveRecords('projects', [{ ...tombstone, serverUpdatedAt: Date.now() + 1 }]);
    expect(selectDeletedProjects(getState())).toEqual([]);
  });

  test('restoring keeps the stage', async () => {
    const { workspace, project, getProject } = await createJob();
    await deleteProject(workspace, project);
    await restoreProject(workspace, project);
    expect(getProject()).toMatchObject({ stage: 'planning', deletedAt: null });
  });

  test('restoring an open project respects the free limit', async () => {
    const { workspace, project } = await createJobAtFreeLimit({ deleted: true, deletedAt: 1 });
    await expect(restoreProject(workspace, project)).rejects.toThrow(ProjectLimitError);
  });

  test('restoring a closed project needs no free slot', async () => {
    const fields = { stage: 'closed', deleted: true, deletedAt: 1 };
    const { workspace, project, getProject } = await createJobAtFreeLimit(fields);
    await restoreProject(workspace, project);
    expect(getProject().deleted).toBe(false);
  });

  test.each([
    [-0.5, 30],
    [0.5, 30],
    [29.5, 1],
    [30, 0],
    [45, 0],
  ])('%d days after deletion, %d days are left', (elapsedDayCount, expected) => {
    expect(countDaysUntilPurge({ deletedAt: 0 }, elapsedDayCount * DAY_MS)).toBe(expected);
  });
});
