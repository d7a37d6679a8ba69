import { getNewProjectValues, PROJECT_SCHEMA } from './projectFormSchema';

const VALID_VALUES = {
  ...getNewProjectValues({ lat: 51.45, lng: -2.6 }),
  title: 'Car charger',
  client: { name: 'Adaeze Okonkwo', phone: '', email: '' },
  startDate: '2027-03-01',
};

const listInvalidFields = (values) =>
  PROJECT_SCHEMA.safeParse(values).error?.issues.map((issue) => issue.path[0]) ?? [];

test('a pin without an address is valid', () => {
  expect(listInvalidFields(VALID_VALUES)).toEqual([]);
});

test('an empty form reports every missing field at once', () => {
  expect(listInvalidFields(getNewProjectValues()).sort()).toEqual(['address', 'client', 'title']);
});

test.each([
  ['2027-02-28', ['dueDate']],
  ['2027-03-01', []],
])('a due date of %s for a start on 1 March has errors in %j', (dueDate, expectedFields) => {
  expect(listInvalidFields({ ...VALID_VALUES, dueDate })).toEqual(expectedFields);
});
