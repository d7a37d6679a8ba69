import { groupJobsByFilter, sortJobs } from './jobSearch';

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
const groupJobs = (query) => groupJobsByFilter({ activeJobs, closedJobs, query });

test.each([
  ['CAFE', 'Café fit-out'],
  ['renard', 'Café fit-out'],
  ['mullerstrasse', 'Kitchen rewire'],
  ["o'neill", 'Kitchen rewire'],
  ['  berlin   kitchen ', 'Kitchen rewire'],
])('"%s" finds %s', (query, expectedTitle) => {
  expect(listTitles(groupJobs(query).all)).toEqual([expectedTitle]);
});

test('closed jobs are left out until there is a query', () => {
  expect(listTitles(groupJobs(' ').all)).toEqual(['Café fit-out', 'Kitchen rewire']);
});

test('a search covers closed jobs', () => {
  expect(listTitles(groupJobs('kitchen').all)).toEqual(['Kitchen rewire', 'Kitchen lights']);
});

test('each stage holds only the jobs that match the query', () => {
  expect(groupJobs('kitchen')).toMatchObject({
    quoting: [activeJobs[1]],
    planning: [],
    closed: closedJobs,
  });
});

describe('sorting', () => {
  const jobs = [
    createJob('Closed', { stage: 'closed', dueDate: '2026-01-01', createdAt: 9 }),
    createJob('A', { lat: 3, dueDate: '2027-03-01', createdAt: 2 }),
    createJob('B', { lat: 1, createdAt: 1 }),
    createJob('C', { lat: 2, dueDate: '2027-04-01', createdAt: 3 }),
  ];

  test.each([
    ['nearest', ['B', 'C', 'A', 'Closed']],
    ['due', ['A', 'C', 'B', 'Closed']],
    ['newest', ['C', 'A', 'B', 'Closed']],
  ])('by %s gives %j', (order, expectedTitles) => {
    expect(listTitles(sortJobs(jobs, order, { lat: 0, lng: 0 }))).toEqual(expectedTitles);
  });
});
