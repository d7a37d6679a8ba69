import { screen } from '@testing-library/react-native';
import { createAccount } from '../../dev/seed/emulatorAdmin';
import { createFirm } from '../../dev/seed/createFirm';
import { renderApp } from '../support/renderApp';
import { fillField, pressControl } from '../support/userActions';

test('a wrong password shows an inline error and stays on Sign in', async () => {
  const account = await createAccount();
  await renderApp();

  await fillField('Email', account.email);
  await fillField('Password', 'not the password');
  await pressControl('Sign in');

  expect(await screen.findByText(/email and password don’t match/)).toBeOnTheScreen();
});

test('a member of a company goes straight to the tabs', async () => {
  const firm = await createFirm();
  await firm.save();

  await renderApp({ account: firm.owner });

  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});
