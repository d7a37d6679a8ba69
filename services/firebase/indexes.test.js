import fs from 'node:fs';
import path from 'node:path';
import { fieldOverrides, indexes } from '../../firestore.indexes.json';
import { listSyncQueries } from '../sync/queries';
import * as communityQueries from './communityQueries';

// The emulator needs no index, so only this file shows a query that production would reject.

const FUNCTIONS_DIRECTORY = path.join(__dirname, '../../functions');
const DIRECTIONS = { asc: 'ASCENDING', desc: 'DESCENDING' };

const SYNC_QUERIES = [true, false]
  .flatMap((isOwner) =>
    listSyncQueries({ uid: 'uid', companyId: 'company', isOwner, projectIds: ['project'] }),
  )
  .filter((query) => !query.isDocument)
  .map((query) => ({ ...query, orderBy: query.cursorKeys && ['serverUpdatedAt', 'asc'] }));
const COMMUNITY_QUERIES = Object.values(communityQueries).map((query) =>
  typeof query === 'function' ? query('id', 1) : query,
);

// Equality filters alone, or an order alone, are served by the automatic single-field indexes.
const COMPOSITE_QUERIES = [...SYNC_QUERIES, ...COMMUNITY_QUERIES].filter(
  ({ filters, orderBy }) => orderBy && filters.length > 0,
);

function getRequiredIndex({ path: collectionPath, filters, orderBy: [orderField, direction] }) {
  return {
    collectionGroup: path.basename(collectionPath),
    queryScope: 'COLLECTION',
    fields: [
      ...filters.map(([fieldPath]) => ({ fieldPath, order: 'ASCENDING' })),
      { fieldPath: orderField, order: DIRECTIONS[direction] },
    ],
  };
}

function listCollectionGroupQueries() {
  return fs
    .readdirSync(FUNCTIONS_DIRECTORY, { recursive: true })
    .filter((name) => name.endsWith('.js') && !name.includes('node_modules'))
    .map((name) => fs.readFileSync(path.join(FUNCTIONS_DIRECTORY, name), 'utf8'))
    .flatMap((source) => [...source.matchAll(/collectionGroup\('(\w+)'\)\s*\.where\('(\w+)'/g)])
    .map(([, collection, fieldPath]) => `${collection}.${fieldPath}`);
}

test('the composite indexes are exactly those that the app’s queries need', () => {
  const toTextSet = (definitions) => new Set(definitions.map((index) => JSON.stringify(index)));
  expect(toTextSet(indexes)).toEqual(toTextSet(COMPOSITE_QUERIES.map(getRequiredIndex)));
});

test('every filter is an equality, so none needs an index of its own', () => {
  const operators = [...SYNC_QUERIES, ...COMMUNITY_QUERIES].flatMap(({ filters }) =>
    filters.map(([, operator]) => operator),
  );
  expect(new Set(operators)).toEqual(new Set(['==', 'in', 'array-contains']));
});

test('each collection-group query of the functions has a collection-group index', () => {
  const indexedFields = fieldOverrides
    .filter((override) =>
      override.indexes.some(({ queryScope }) => queryScope === 'COLLECTION_GROUP'),
    )
    .map(({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`);
  expect(new Set(listCollectionGroupQueries())).toEqual(new Set(indexedFields));
});
