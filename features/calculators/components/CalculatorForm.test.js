import { screen } from '@testing-library/react-native';
import { CALCULATORS } from '../../../domain/calculators';
import { selectRecords } from '../../../domain/records/selectors';
import { COLLABORATOR_ID } from '../../../tests/support/createLocalWorkspace';
import {
  createComponentWorkspace,
  renderWithWorkspace,
} from '../../../tests/support/renderWithWorkspace';
import { fillField, pressControl } from '../../../tests/support/userActions';
import CalculatorForm from './CalculatorForm';

async function renderCalculator(id, { units = 'metric', workspace, uid } = {}) {
  const usedWorkspace = workspace ?? (await createComponentWorkspace({ uid }));
  await renderWithWorkspace(
    <CalculatorForm calculator={CALCULATORS[id]} units={units} />,
    usedWorkspace,
  );
  return usedWorkspace;
}

test.each([
  ['12abc', 'Enter a number.'],
  ['-4', 'Enter more than 0.'],
])('"%s" shows an inline error', async (text, expected) => {
  await renderCalculator('paint');
  await fillField('Area', text);
  expect(screen.getByRole('alert')).toHaveTextContent(expected);
});

test('an imperial length accepts the curly quotes that iOS types', async () => {
  await renderCalculator('stairRise', { units: 'imperial' });
  await fillField('Total height', '8’ 6”');
  await fillField('Number of risers', '12');
  expect(screen.getByText('8 1/2″')).toBeOnTheScreen();
});

test('an imperial length has a keyboard with a slash and quotes', async () => {
  await renderCalculator('stairRise', { units: 'imperial' });
  expect(screen.getByLabelText('Total height')).toHaveProp(
    'keyboardType',
    'numbers-and-punctuation',
  );
});

test('the last inputs are remembered', async () => {
  const workspace = await renderCalculator('paint');
  await fillField('Area', '55');
  screen.unmount();
  await renderCalculator('paint', { workspace });
  expect(await screen.findByText('11 L')).toBeOnTheScreen();
});

test('Start again restores the defaults', async () => {
  await renderCalculator('paint');
  await fillField('Coats', '3');
  await pressControl('Start again');
  expect(screen.getByLabelText('Coats')).toHaveDisplayValue('2');
});

test('the owner adds a result to a project’s materials', async () => {
  const workspace = await createComponentWorkspace();
  const project = await workspace.receiveProject();
  await renderCalculator('bricks', { workspace });
  await fillField('Wall area', '12');
  await pressControl('Add to a project');
  await pressControl('Add');
  expect(selectRecords(workspace.store.getState(), 'materialItems', project.id)).toMatchObject([
    { name: 'Bricks', qty: 792 },
  ]);
});

test('a collaborator is not offered Add to a project', async () => {
  await renderCalculator('paint', { uid: COLLABORATOR_ID });
  await fillField('Area', '40');
  expect(screen.queryByRole('button', { name: 'Add to a project' })).toBeNull();
});
