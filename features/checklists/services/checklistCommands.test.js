import { selectChecklistItems, selectGeneralChecklists } from '../../../domain/checklists';
import { deleteRecord } from '../../../domain/records/changes';
import { selectStatus } from '../../../domain/statusUpdates';
import { TRADE_IDS } from '../../../domain/trades';
import { createLocalWorkspace } from '../../../tests/support/createLocalWorkspace';
import { selectListCaptions } from '../../overview/services/overviewSummary';
import {
  addChecklist,
  addChecklistItem,
  copyChecklist,
  toggleChecklistItem,
} from './checklistCommands';
import { selectCopyOptions } from './checklistLists';
import { listChecklistTemplates } from './checklistTemplates';

let workspace;
let project;
let checklist;
const getState = () => workspace.store.getState();
const listItems = (list = checklist) => selectChecklistItems(getState(), list);
const getCaption = () => selectListCaptions(getState(), project.id).Checklists;

beforeEach(async () => {
  workspace = await createLocalWorkspace();
  project = await workspace.receiveProject();
  await addChecklist(workspace, project, { title: 'First fix', itemTexts: ['Boxes', 'Cables'] });
  [checklist] = selectGeneralChecklists(getState(), project.id);
});

test('items added in quick succession go last, in order', async () => {
  await Promise.all(
    ['Test', 'Label'].map((text) => addChecklistItem(workspace, checklist, { text })),
  );
  expect(listItems().map((item) => item.text)).toEqual(['Boxes', 'Cables', 'Test', 'Label']);
});

test('ticking twice unticks', async () => {
  const [item] = listItems();
  await Promise.all([toggleChecklistItem(workspace, item), toggleChecklistItem(workspace, item)]);
  expect(selectStatus(getState(), item)).toBe('todo');
});

test('a copy has the same items, unticked', async () => {
  const target = await workspace.receiveProject();
  await toggleChecklistItem(workspace, listItems()[0]);

  await copyChecklist(workspace, target, checklist);

  const items = listItems(selectGeneralChecklists(getState(), target.id)[0]);
  expect(items.map((item) => [item.text, selectStatus(getState(), item)])).toEqual([
    ['Boxes', 'todo'],
    ['Cables', 'todo'],
  ]);
});

test('only other projects’ checklists are offered for copying', async () => {
  const target = await workspace.receiveProject();
  await addChecklist(workspace, target, { title: 'Own list', itemTexts: ['Sweep'] });
  expect(selectCopyOptions(getState(), target.id)).toMatchObject([
    { label: 'First fix', subtitle: 'Kitchen rewire · 2 items' },
  ]);
});

test('the overview’s count leaves out the handover checklist', async () => {
  const projectId = project.id;
  const { id } = await workspace.receive('checklists', { projectId, kind: 'handover', title: 'H' });
  await workspace.receive('checklistItems', { projectId, checklistId: id, text: 'A', position: 0 });
  await toggleChecklistItem(workspace, listItems()[0]);
  expect(getCaption()).toBe('1 of 2 ticked');
});

test('the overview’s count leaves out a deleted checklist', async () => {
  await workspace.store.commit({
    label: 'Delete',
    changes: [deleteRecord('checklists', checklist)],
  });
  expect(getCaption()).toBe('None yet');
});

test.each(TRADE_IDS)('the %s trade is offered its own and the general templates', (tradeId) => {
  const offeredTradeIds = listChecklistTemplates([tradeId]).map((template) => template.tradeId);
  expect(new Set(offeredTradeIds)).toEqual(new Set([tradeId, 'general']));
});
