import { TEST_PASSWORD } from '../../../dev/testLogins';

// Strings match exactly. The last match is the one in the top screen or sheet.
export function createAppDriver(page) {
  const getControl = (name, role = 'button') => page.getByRole(role, { name, exact: true }).last();
  const getText = (text) => page.getByText(text, { exact: true }).filter({ visible: true }).last();
  const press = (name, role) => getControl(name, role).click();
  const fill = (label, text) => getControl(label, 'textbox').fill(text);
  const open = () => page.goto('/');

  async function signIn({ email }) {
    await open();
    await fill('Email', email);
    await fill('Password', TEST_PASSWORD);
    await press('Sign in');
  }

  return {
    getControl,
    getText,
    press,
    fill,
    open,
    signIn,
    openTab: (name) => press(name, 'tab'),

    /** From the Map tab. */
    async openProject(title) {
      await fill('Search jobs, clients, addresses', title);
      await press(new RegExp(`^${title}`));
      await press('Open project');
    },

    /** Sets switches of dev/devSettings.js, such as `{ isOffline: true }`. */
    setDevSettings: (settings) =>
      page.evaluate((values) => window.devSettings.setState(values), settings),
  };
}
