import { screen, within } from '@testing-library/react-native';
import { createFirm } from '../../dev/seed/createFirm';
import { readDocument } from '../../dev/seed/emulatorAdmin';
import { createHandoverChecklistChanges } from '../../domain/handover';
import { renderApp } from '../support/renderApp';
import { fillField, pressControl } from '../support/userActions';

async function openProject(title) {
  await pressControl(new RegExp(`^${title}`));
  await pressControl('Open project');
}

test('check 9: closing with an unticked handover item is blocked, and the item is listed', async () => {
  const firm = await createFirm();
  const project = firm.addProject({ stage: 'completion' });
  const [, tickedItem] = createHandoverChecklistChanges(project.id, [
    'Site cleaned',
    'Keys back',
  ]).map(({ collection, id, fields }) => firm.add(collection, { id, ...fields }));
  firm.setStatus(tickedItem, 'done');
  firm.add('feedback', { id: project.id, projectId: project.id, rating: 5 });
  await firm.save();
  await renderApp({ account: firm.owner });
  await openProject(project.title);

  await pressControl('Close project');

  const sheet = within(await screen.findByLabelText('One thing before you close'));
  expect(sheet.getByText('Keys back')).toBeOnTheScreen();
  expect(sheet.queryByRole('button', { name: 'Close project' })).toBeNull();
  const path = `companies/${firm.companyId}/projects/${project.id}`;
  expect((await readDocument(path)).stage).toBe('completion');
});

test('check 11: 40 m², 2 coats and the default coverage need 8 L of paint', async () => {
  const firm = await createFirm();
  await firm.save();
  await renderApp({ account: firm.owner });
  await pressControl('Calculators', 'tab');
  await pressControl(/^Paint needed/);

  await fillField('Area', '40');
  await fillField('Coats', '2');

  expect(await screen.findByText('8 L')).toBeOnTheScreen();
});

test('Undo puts a deleted project back on the map', async () => {
  const firm = await createFirm();
  const project = firm.addProject();
  await firm.save();
  await renderApp({ account: firm.owner });
  await openProject(project.title);
  await pressControl('Project options');
  await pressControl(/^Delete project/);
  await screen.findByText(/No projects yet/);

  await pressControl('Undo');

  expect(await screen.findByTestId('map-pin')).toBeOnTheScreen();
});
