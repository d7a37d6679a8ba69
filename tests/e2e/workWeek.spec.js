import { createFirm } from '../../dev/seed/createFirm';
import { createAppDriver } from '../support/browser/createAppDriver';
import { expect, test } from '../support/browser/fixtures';

const OFFLINE_MESSAGE = 'Offline – changes will sync';

test('a crew member’s offline day reaches the owner', async ({ app: owner, browser, baseURL }) => {
  const firm = await createFirm();
  const collaborator = await firm.addCollaborator({ name: 'Jamie Moss' });
  const project = firm.addProject({ stage: 'planning', assigneeIds: [collaborator.uid] });
  firm.add('tasks', { projectId: project.id, title: 'Chase walls', position: 0 });
  await firm.save();

  const crewPage = await browser.newPage({ permissions: ['camera'] });
  const crew = createAppDriver(crewPage);
  const isBackendUrl = (url) => url.protocol === 'http:' && url.origin !== baseURL;

  await test.step('both sign in, and the crew member loses signal', async () => {
    await Promise.all([owner.signIn(firm.owner), crew.signIn(collaborator)]);
    await crew.press('Kitchen rewire, Planning');
    await expect(crew.getText('0 of 1 task')).toBeVisible();
    await crew.press('Close job card');
    await crew.setDevSettings({ isOffline: true });
    await expect(crew.getText(OFFLINE_MESSAGE)).toBeVisible();
  });

  await test.step('start the timer in two taps from the map', async () => {
    await crew.press('Kitchen rewire, Planning');
    await crew.press('Timer');
    await expect(crew.getControl('On the clock at Kitchen rewire')).toBeVisible();
    await crew.press('Close job card');
  });

  await test.step('take a photo in two taps from the map', async () => {
    await crew.press('Kitchen rewire, Planning');
    const [camera] = await Promise.all([crewPage.waitForEvent('filechooser'), crew.press('Photo')]);
    await camera.setFiles('dev/public/samples/wall-chases.jpg');
    await expect(crew.getText('2 waiting')).toBeVisible();
  });

  await test.step('restart without a backend, and start a task', async () => {
    await crewPage.route(isBackendUrl, (route) => route.abort());
    await crewPage.reload();
    await crew.getControl('Map', 'tab').waitFor();
    await crew.setDevSettings({ isOffline: true });
    await crew.press('On the clock at Kitchen rewire');
    await expect(crew.getControl(/^Photo: .*upload pending/)).toBeVisible();
    await crew.openTab('Planning');
    await crew.press('Chase walls', 'checkbox');
    await expect(crew.getText('3 waiting')).toBeVisible();
  });

  await test.step('the owner sees none of it yet', async () => {
    await owner.press('Kitchen rewire, Planning');
    await owner.press('Open project');
    await owner.openTab('Overview');
    await expect(owner.getControl('Time log Nothing logged')).toBeVisible();
  });

  await test.step('the signal returns, and the owner sees all of it', async () => {
    await crewPage.unrouteAll();
    await crew.setDevSettings({ isOffline: false });
    await expect(owner.getControl(/^Photo: (?!.*upload pending)/)).toBeVisible();
    await expect(owner.getControl('Time log Timer running')).toBeVisible();
    await owner.openTab('Planning');
    await expect(owner.getControl('Chase walls, Doing')).toBeVisible();
  });

  await crewPage.close();
});
