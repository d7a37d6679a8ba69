import { COLLECTIONS } from '../../domain/collections';
import { selectCompany, selectRecords, selectUser } from '../../domain/records/selectors';
import { isProjectActive } from '../../domain/stages';
import { chunkItems, sortItems } from '../../utils/collections';
import { memoizeByReference } from '../../utils/memoizeByReference';

// A query is data: `{ collection, path, filters, cursorKeys }`. With `cursorKeys` it asks only for
// documents changed since the oldest of those cursors; without, for the complete result.
// `isPaged` marks a query of a whole collection, whose first download goes in pages.

// Rules may read 10 documents for one query: the company, the member and 8 projects.
export const PROJECTS_PER_QUERY = 8;
// Each group of projects takes 12 listeners, and a client should stay under 100.
const MAX_LISTENED_PROJECT_COUNT = 7 * PROJECTS_PER_QUERY;

const listCompanyCollections = (isIncluded) =>
  Object.keys(COLLECTIONS).filter(
    (name) => !COLLECTIONS[name].getPath && isIncluded(COLLECTIONS[name]),
  );

const getProjectCursorKey = (collection, projectId) => `${collection}@${projectId}`;

function listCompanyQueries({ uid, companyId, isOwner, projectIds }) {
  const createQuery = (collection, options) => ({
    collection,
    path: `companies/${companyId}/${collection}`,
    filters: [],
    cursorKeys: [collection],
    ...options,
  });
  const memberQueries = listCompanyCollections(({ readers }) => readers === 'members').map(
    (collection) => createQuery(collection, { cursorKeys: null }),
  );
  if (isOwner) {
    const collections = listCompanyCollections(({ readers }) => readers !== 'members');
    return [
      ...memberQueries,
      ...collections.map((collection) => createQuery(collection, { isPaged: true })),
    ];
  }

  const childCollections = listCompanyCollections(
    ({ readers, isProjectChild }) => readers === 'assignees' && isProjectChild,
  );
  return [
    ...memberQueries,
    // Complete, because an incremental query misses an unassignment made while disconnected.
    createQuery('projects', {
      filters: [['assigneeIds', 'array-contains', uid]],
      cursorKeys: null,
    }),
    createQuery('timeEntries', { filters: [['ownerId', '==', uid]] }),
    ...chunkItems(projectIds, PROJECTS_PER_QUERY).flatMap((ids) =>
      childCollections.map((collection) =>
        createQuery(collection, {
          filters: [['projectId', 'in', ids]],
          cursorKeys: ids.map((id) => getProjectCursorKey(collection, id)),
        }),
      ),
    ),
  ];
}

const sortProjectsByAge = memoizeByReference((projects) =>
  sortItems(projects, (project) => project.createdAt),
);

/** A collaborator listens to active projects, and to closed ones once a screen has loaded them. */
function selectListenedProjectIds(state) {
  const projects = sortProjectsByAge(selectRecords(state, 'projects'));
  const activeProjects = projects.filter(isProjectActive).slice(-MAX_LISTENED_PROJECT_COUNT);
  const loadedClosedProjects = projects.filter(
    (project) => !isProjectActive(project) && project.id in state.partitions,
  );
  return [...activeProjects, ...loadedClosedProjects.reverse()]
    .slice(0, MAX_LISTENED_PROJECT_COUNT)
    .map((project) => project.id);
}

/** What decides the queries. `isOwner` is null until the company document has arrived. */
export function selectSyncScope(state) {
  const company = selectCompany(state);
  const isOwner = company ? company.ownerId === state.uid : null;
  return {
    uid: state.uid,
    companyId: selectUser(state)?.companyId ?? null,
    isOwner,
    projectIds: isOwner === false ? selectListenedProjectIds(state) : [],
  };
}

export function listSyncQueries(scope) {
  const { uid, companyId, isOwner } = scope;
  const queries = [{ collection: 'users', path: `users/${uid}`, isDocument: true }];
  if (!companyId) return queries;
  queries.push(
    { collection: 'companies', path: `companies/${companyId}`, isDocument: true },
    {
      collection: 'forumPosts',
      path: 'forumPosts',
      filters: [['authorId', '==', uid]],
      cursorKeys: ['forumPosts'],
    },
  );
  return isOwner === null ? queries : [...queries, ...listCompanyQueries(scope)];
}
