const SEARCH_LABEL = 'Search jobs, clients, addresses';

async function tourMap({ app, measure, closedTitle }) {
  const count = app.getText(/^\d+ (job|project)s?$/);
  await measure('Map: filter by stage', () => app.press(/^Planning \d/, 'radio'), count);
  await measure('Map: show closed projects', () => app.press(/^Closed \d/, 'radio'), count);
  await app.press(/^Sort/);
  await measure('Map: sort', () => app.press(/^Due soonest/, 'checkbox'), count);
  await app.press(/^Active \d/, 'radio');
  await measure('Map: search for one letter', () => app.fill(SEARCH_LABEL, 'e'), count);
  await measure('Map: search for two words', () => app.fill(SEARCH_LABEL, 'road bris'), count);
  await measure(
    'Closed project: open',
    () => app.openProject(closedTitle),
    app.getControl('Project options'),
  );
  await app.press('Back');
}

async function tourProject({ app, measure, projectTitle }) {
  const openProject = app.getControl('Open project');
  await app.fill(SEARCH_LABEL, projectTitle);
  await measure('Map: open a card', () => app.press(new RegExp(`^${projectTitle}`)), openProject);
  await measure('Project: open', () => openProject.click(), app.getControl('Project options'));

  await measure('Quote: open', () => app.openTab('Quote'), app.getText('Total'));
  await measure('Completion: open', () => app.openTab('Completion'), app.getText('Final review'));

  await measure('Planning: open', () => app.openTab('Planning'), app.getControl('Add task'));
  await measure('Tasks: open', () => app.press(/^See all \d+ tasks/), app.getControl('Add task'));
  await app.press('Add task');
  await app.fill('Task', 'Label the board');
  await measure('Tasks: save', () => app.press('Add task'), app.getText(/^Added/));
  await app.press('Close');
  await app.press('Back');

  await measure('Overview: open', () => app.openTab('Overview'), app.getControl('Start timer'));
  await measure('Photos: open', () => app.press('See all photos'), app.getControl(/^Photo: /));
  await app.press('Back');
  for (const title of ['Checklists', 'Materials', 'Files', 'Time log']) {
    const open = () => app.press(new RegExp(`^${title}`));
    await measure(`${title}: open`, open, app.getControl(title, 'heading'));
    await app.press('Back');
  }
  await app.press('Back');
  await app.press('Clear search');
}

async function tourNewProject({ app, measure }) {
  const create = app.getControl('Create project');
  await measure('New project: open', () => app.press('New project'), create);
  await app.fill('Job title', 'Yard floodlights');
  await app.fill('Site address', '5 queen');
  await app.press('5 Queen Square, Bristol');
  const client = app.getControl(/./, 'checkbox');
  await measure('New project: list clients', () => app.press(/^Client/), client);
  await client.click();
  await measure('New project: save', () => create.click(), app.getControl('Open project'));

  await app.press('Open project');
  await app.press('Add service');
  await app.fill('Description', 'Floodlight');
  await app.fill('Quantity', '4');
  await app.fill('Unit price', '65');
  await measure('Quote: save a first line', () => app.press('Save'), app.getText('£312.00'));
  await measure('Quote: preview', () => app.press('Generate PDF'), app.getControl('Send'));
  await app.press('Back');
  await app.press('Back');
}

async function tourCalendar({ app, measure }) {
  const newEvent = app.getControl('New event');
  await measure('Calendar: open', () => app.openTab('Calendar'), newEvent);
  await measure('Calendar: previous month', () => app.press('Previous month'), newEvent);
  await measure('Calendar: agenda', () => app.openTab('Agenda'), newEvent);
  await newEvent.click();
  await app.fill('Title', 'Van service');
  await measure('Calendar: save an event', () => app.press('Save'), newEvent);
}

async function tourTeam({ app, measure }) {
  // Early in a week, nobody has hours yet.
  const week = app.getControl(/^(Share as CSV|See the week before)$/);
  await measure('Team: open', () => app.openTab('Team'), app.getControl('Invite'));
  await measure('Timesheets: open', () => app.press(/^Timesheets/), week);
  await measure('Timesheets: previous week', () => app.press('Previous week'), week);
  await app.press('Back');

  const search = app.getControl('Search name, phone or email', 'textbox');
  await measure('Directory: open', () => app.press('Search the directory'), search);
  await measure('Directory: search', () => search.fill('mos'), app.getControl(/^Jamie Moss/));
  const assign = app.getControl('Assign projects');
  await measure('Collaborator: open', () => app.press(/^Jamie Moss/), assign);
  await measure('Collaborator: list projects', () => assign.click(), app.getControl('Close'));
  await app.press('Close');
  await app.press('Back');
  await app.press('Back');
}

async function tourOtherTabs({ app, measure }) {
  const painting = app.getText('Painting');
  await measure('Calculators: open', () => app.openTab('Calculators'), painting);
  await measure('Community: open', () => app.openTab('Community'), app.getControl('Forum', 'tab'));
  await measure('Settings: open', () => app.press('Settings'), app.getControl(/^Sync status/));
}

/**
 * Visits the owner's screens from the Map tab, calling `measure(name, action, expectedLocator)` for
 * each. `projectTitle` names a project under way, and `closedTitle` a closed one.
 */
export async function tourScreens(options) {
  await tourMap(options);
  await tourProject(options);
  await tourNewProject(options);
  await tourCalendar(options);
  await tourTeam(options);
  await tourOtherTabs(options);
}
