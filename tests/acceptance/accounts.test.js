import { act, screen } from '@testing-library/react-native';
import { createAccount, readDocument } from '../../dev/seed/emulatorAdmin';
import { createFirm } from '../../dev/seed/createFirm';
import { addInvite } from '../../dev/seed/seedTeam';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { relaunchApp } from '../support/relaunchApp';
import { renderApp } from '../support/renderApp';
import { fillField, pressControl } from '../support/userActions';
import { waitUntil } from '../support/waitUntil';

async function signInAs(account) {
  const app = await renderApp();
  await fillField('Email', account.email);
  await fillField('Password', TEST_PASSWORD);
  await pressControl('Sign in');
  return app;
}

async function fillCompanySetup() {
  await fillField('Company name', 'Ashby Electrical');
  await pressControl('Electrical', 'checkbox');
  await fillField('Tax rate', '20');
  await pressControl(/^Add your logo/);
  await screen.findByText('Change logo');
}

async function readUploadedLogo({ uid }, { mediaStore, device }) {
  const { companyId } = await readDocument(`users/${uid}`);
  const url = await waitUntil(async () => {
    const { logoKey } = await readDocument(`companies/${companyId}`);
    const [result] = await Promise.allSettled([mediaStore.getUrl(logoKey ?? '')]);
    return result.value;
  });
  return device.files.contents.get(url).toString();
}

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

describe('after a restart', () => {
  async function openFirmWithProject() {
    const firm = await createFirm();
    firm.addProject();
    await firm.save();
    const app = await renderApp({ account: firm.owner });
    await screen.findByTestId('map-pin');
    return { firm, app };
  }

  test('with no signal, the user is still signed in and sees their job', async () => {
    const { app } = await openFirmWithProject();
    app.settings.setState({ isOffline: true });

    await relaunchApp(app);

    expect(await screen.findByTestId('map-pin')).toBeOnTheScreen();
  });

  test('sync resumes without signing in again', async () => {
    const { firm, app } = await openFirmWithProject();

    await relaunchApp(app);
    firm.addProject({ title: 'Loft conversion' });
    await firm.save();

    expect(await screen.findByText('Loft conversion')).toBeOnTheScreen();
  });
});

describe('Company setup', () => {
  test('uploads the picked logo', async () => {
    const account = await createAccount();
    const { services } = await signInAs(account);
    await fillCompanySetup();

    await pressControl('Create company');

    await screen.findByRole('tab', { name: 'Map' });
    expect(await readUploadedLogo(account, services)).toBe('image bytes');
  });

  test('says what it is waiting for when sync drops just after the call', async () => {
    const { settings } = await signInAs(await createAccount());
    await fillCompanySetup();
    // The switch stops sync, but not the callable.
    act(() => settings.setState({ isOffline: true }));

    await pressControl('Create company');

    expect(await screen.findByText(/to finish setting up this phone/)).toBeOnTheScreen();
  });

  test('leads to an invitation that arrived meanwhile', async () => {
    const [firm, account] = [await createFirm(), await createAccount()];
    await signInAs(account);
    await screen.findByText('Your company');
    addInvite(firm, account.email);
    await firm.save();

    await pressControl('Check for an invitation');

    expect(await screen.findByText('You’re invited')).toBeOnTheScreen();
  });
});
