import { screen } from '@testing-library/react-native';
import {
  createComponentWorkspace,
  renderWithWorkspace,
} from '../../../tests/support/renderWithWorkspace';
import { pressControl } from '../../../tests/support/userActions';
import UpgradeSheet from './UpgradeSheet';

async function renderSheet(billingMode = 'normal') {
  const callFunction = jest.fn(async () => undefined);
  const onClose = jest.fn();
  const workspace = await createComponentWorkspace({ plan: 'free', backend: { callFunction } });
  workspace.settings.setState({ billingMode });
  await renderWithWorkspace(<UpgradeSheet reason="collaborators" onClose={onClose} />, workspace);
  return { workspace, callFunction, onClose };
}

test('shows usage, the price and its period', async () => {
  await renderSheet();

  expect(await screen.findByText('£14.99 a month')).toBeOnTheScreen();
  expect(screen.getByText('1 of 1')).toBeOnTheScreen();
});

test.each([
  ['pending', /waiting for this payment/],
  ['cancelled', /Purchase cancelled/],
  ['failing', /store couldn’t finish/],
])('a %s purchase is explained and sends no receipt', async (billingMode, message) => {
  const { callFunction } = await renderSheet(billingMode);

  await pressControl('Subscribe to Pro');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(callFunction).not.toHaveBeenCalled();
});

test('restoring sends the earlier receipt and closes the sheet', async () => {
  const { workspace, callFunction, onClose } = await renderSheet();
  const { receipt } = await workspace.services.billing.purchase();

  await pressControl('Restore purchases');

  await screen.findByText('You’re on Setout Pro');
  expect(callFunction).toHaveBeenCalledWith('verifyPurchase', { receipt });
  expect(onClose).toHaveBeenCalled();
});

test('restoring with no purchase says so', async () => {
  await renderSheet();

  await pressControl('Restore purchases');

  expect(await screen.findByText(/no Pro subscription to restore/)).toBeOnTheScreen();
});

test('a build without a store says that purchases are unavailable and offers none', async () => {
  await renderSheet('unavailable');

  expect(await screen.findByText(/Purchases aren’t available/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Subscribe to Pro' })).toBeNull();
});
