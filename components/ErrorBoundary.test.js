import { screen } from '@testing-library/react-native';
import {
  createComponentWorkspace,
  renderWithWorkspace,
} from '../tests/support/renderWithWorkspace';
import { pressControl } from '../tests/support/userActions';
import ErrorBoundary from './ErrorBoundary';
import Text from './Text';

async function renderFailingChild() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const onError = jest.fn();
  const getText = jest.fn(() => {
    throw new Error('Render failure');
  });
  const Child = () => <Text>{getText()}</Text>;
  await renderWithWorkspace(
    <ErrorBoundary onError={onError}>
      <Child />
    </ErrorBoundary>,
    await createComponentWorkspace(),
  );
  return { onError, getText };
}

test('reports a render error', async () => {
  const { onError } = await renderFailingChild();
  expect(onError).toHaveBeenCalledWith(new Error('Render failure'));
});

test('the recovery screen renders the app again', async () => {
  const { getText } = await renderFailingChild();
  getText.mockImplementation(() => 'Recovered');
  await pressControl('Reopen Setout');
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
