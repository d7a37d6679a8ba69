import { createWarmUpTasks, searchJobs } from './jobSearch';

function createJob(title, { stage = 'quoting', lat = 0, ...fields } = {}) {
  const project = { title, clientName: '', address: '', dueDate: null, createdAt: 0, ...fields };
  return { id: title, lat, lng: 0, project, stage };
}

const listTitles = (jobs) => jobs.map((job) => job.project.title);

const activeJobs = [
  createJob('Café fit-out', { stage: 'planning', clientName: 'Luc Rénard' }),
  createJob('Kitchen rewire', { clientName: 'Pat O’Neill', address: 'Müllerstraße 24, Berlin' }),
];
const closedJobs = [createJob('Kitchen lights', { stage: 'closed' })];
const CRITERIA = { query: '', filter: 'all', order: 'newest', position: null };
const findJobs = (criteria) => searchJobs({ activeJobs, closedJobs }, { ...CRITERIA, ...criteria });

test.each([
  ['CAFE', 'Café fit-out'],
  ['renard', 'Café fit-out'],
  ['mullerstrasse', 'Kitchen rewire'],
  ["o'neill", 'Kitchen rewire'],
  ['  berlin   kitchen ', 'Kitchen rewire'],
])('"%s" finds %s', (query, expectedTitle) => {
  expect(listTitles(findJobs({ query }).jobs)).toEqual([expectedTitle]);
});

test('closed jobs are left out until there is a query', () => {
  expect(listTitles(findJobs({ query: ' ' }).jobs)).toEqual(['Café fit-out', 'Kitchen rewire']);
});

test('a search covers closed jobs', () => {
  expect(listTitles(findJobs({ query: 'kitchen' }).jobs)).toEqual([
    'Kitchen rewire',
    'Kitchen lights',
  ]);
});

test('each filter counts only the jobs that match the query', () => {
  expect(findJobs({ query: 'kitchen' }).countsByFilter).toMatchObject({
    all: 2,
    quoting: 1,
    planning: 0,
    closed: 1,
  });
});

test('after the warm-up, a search does not read closed projects again', () => {
  const readProject = jest.fn(() => closedJobs[0].project);
  const jobs = [Object.defineProperty({ stage: 'closed' }, 'project', { get: readProject })];
  for (const runTask of createWarmUpTasks(jobs, CRITERIA)) runTask();
  readProject.mockClear();

  searchJobs({ activeJobs, closedJobs: jobs }, { ...CRITERIA, query: 'kitchen' });

  expect(readProject).not.toHaveBeenCalled();
});

describe('sorting', () => {
  const jobs = {
    activeJobs: [
      createJob('Job A', { lat: 3, dueDate: '2027-03-01', createdAt: 2 }),
      createJob('Job B', { lat: 1, createdAt: 1 }),
      createJob('Job C', { lat: 2, dueDate: '2027-04-01', createdAt: 3 }),
    ],
    closedJobs: [createJob('Job Z', { stage: 'closed', dueDate: '2026-01-01', createdAt: 9 })],
  };
  const listSortedTitles = (order, position) =>
    listTitles(searchJobs(jobs, { query: 'job', filter: 'all', order, position }).jobs);

  test.each([
    ['nearest', ['Job B', 'Job C', 'Job A', 'Job Z']],
    ['due', ['Job A', 'Job C', 'Job B', 'Job Z']],
    ['newest', ['Job C', 'Job A', 'Job B', 'Job Z']],
  ])('by %s gives %j, with the closed job last', (order, expectedTitles) => {
    expect(listSortedTitles(order, { lat: 0, lng: 0 })).toEqual(expectedTitles);
  });

  test('a new position changes the nearest job', () => {
    listSortedTitles('nearest', { lat: 0, lng: 0 });

    expect(listSortedTitles('nearest', { lat: 3, lng: 0 })[0]).toBe('Job A');
  });
});
