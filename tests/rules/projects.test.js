import {
  arrayRemove,
  arrayUnion,
  collection,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';
import { createRecordId } from '../../domain/records/changes';
import { MAX_PROJECT_LOOKUPS_PER_BATCH } from '../../services/sync/planBatch';
import { PROJECTS_PER_QUERY } from '../../services/sync/queries';
import { registerCleanup } from '../support/cleanup';
import { createAdminClient } from '../support/firebaseAdmin';
import { COLLECTION_FIXTURES } from './support/collectionFixtures';
import { buildUpdate, createRulesFirm, isAllowed } from './support/createRulesFirm';

async function setUpFirm({ plan, projectCount = 1 } = {}) {
  const rules = await createRulesFirm({ plan });
  registerCleanup(rules.cleanup);
  const projects = [rules.project];
  while (projects.length < projectCount)
    projects.push(rules.firm.addProject({ assigneeIds: rules.project.assigneeIds }));
  const closedProject = rules.firm.addProject({ stage: 'closed' });
  await rules.firm.save();

  /** One batch of the owner's: a project write, and `listChange` to the active list. */
  function commitProject({ id = createRecordId(), update, listChange }) {
    const batch = writeBatch(rules.clients.owner);
    const reference = rules.getReference('owner', 'projects', id);
    if (update) batch.update(reference, buildUpdate('projects', update));
    else
      batch.set(
        reference,
        rules.buildDocument('owner', 'projects', {
          ...COLLECTION_FIXTURES.projects.fields,
          stage: 'quoting',
        }),
      );
    if (listChange) {
      batch.update(rules.getReference('owner', 'companies', rules.firm.companyId), {
        activeProjectIds: listChange(id),
        serverUpdatedAt: serverTimestamp(),
      });
    }
    return isAllowed(batch.commit());
  }

  const buildChild = (role, name, projectId) =>
    rules.buildDocument(role, name, { ...COLLECTION_FIXTURES[name].fields, projectId });
  const createChild = (role, name, projectId, overrides) =>
    isAllowed(
      setDoc(rules.getReference(role, name, createRecordId()), {
        ...buildChild(role, name, projectId),
        ...overrides,
      }),
    );
  const writeAsServer = (name, id, fields) =>
    createAdminClient().firestore.doc(rules.getPath(name, id)).update(fields);

  return {
    ...rules,
    projects,
    closedProject,
    commitProject,
    buildChild,
    createChild,
    writeAsServer,
  };
}

describe('the free plan', () => {
  test('allows a third active project and denies a fourth', async () => {
    const { commitProject } = await setUpFirm({ plan: 'free', projectCount: 2 });
    expect(await commitProject({ listChange: arrayUnion })).toBe(true);
    expect(await commitProject({ listChange: arrayUnion })).toBe(false);
  });

  test('denies an active project that is not listed', async () => {
    const { commitProject } = await setUpFirm({ plan: 'free' });
    expect(await commitProject({})).toBe(false);
    expect(await commitProject({ listChange: arrayUnion })).toBe(true);
  });

  test('lets an id leave the list only with its project’s close', async () => {
    const { commitProject, project } = await setUpFirm({ plan: 'free' });
    expect(
      await commitProject({ id: project.id, update: { title: 'Open' }, listChange: arrayRemove }),
    ).toBe(false);
    expect(
      await commitProject({ id: project.id, update: { stage: 'closed' }, listChange: arrayRemove }),
    ).toBe(true);
  });

  test('denies a reopen at the limit until another project closes', async () => {
    const { commitProject, project, closedProject } = await setUpFirm({
      plan: 'free',
      projectCount: 3,
    });
    const reopen = () =>
      commitProject({
        id: closedProject.id,
        update: { stage: 'completion' },
        listChange: arrayUnion,
      });
    expect(await reopen()).toBe(false);
    await commitProject({ id: project.id, update: { stage: 'closed' }, listChange: arrayRemove });
    expect(await reopen()).toBe(true);
  });

  test('applies once Pro has expired', async () => {
    const { commitProject, firm, writeAsServer } = await setUpFirm({
      plan: 'pro',
      projectCount: 3,
    });
    expect(await commitProject({ listChange: arrayUnion })).toBe(true);
    await writeAsServer('companies', firm.companyId, {
      planExpiresAt: new Date(Date.now() - 60000),
    });
    expect(await commitProject({ listChange: arrayUnion })).toBe(false);
  });

  test('leaves projects over the limit editable after a downgrade', async () => {
    const { commitProject, project } = await setUpFirm({ plan: 'free', projectCount: 5 });
    expect(await commitProject({ id: project.id, update: { title: 'Still mine' } })).toBe(true);
  });
});

describe('deletion', () => {
  test('must carry the server’s time', async () => {
    const { commitProject, project } = await setUpFirm();
    const deleteAt = (deletedAt) =>
      commitProject({
        id: project.id,
        update: { deleted: true, deletedAt },
        listChange: arrayRemove,
      });
    expect(await deleteAt(Timestamp.fromMillis(1))).toBe(false);
    expect(await deleteAt(serverTimestamp())).toBe(true);
  });

  test('a purged project accepts no edit', async () => {
    const { commitProject, closedProject, writeAsServer } = await setUpFirm();
    const rename = () => commitProject({ id: closedProject.id, update: { title: 'Late edit' } });
    expect(await rename()).toBe(true);
    await writeAsServer('projects', closedProject.id, { purged: true });
    expect(await rename()).toBe(false);
  });

  test.each(['tasks', 'photos', 'timeEntries', 'quotes'])(
    'a purged project accepts no new %s',
    async (name) => {
      const { createChild, project, writeAsServer } = await setUpFirm();
      expect(await createChild('owner', name, project.id)).toBe(true);
      await writeAsServer('projects', project.id, { purged: true });
      expect(await createChild('owner', name, project.id)).toBe(false);
    },
  );
});

describe('project children', () => {
  test('a collaborator cannot aim a photo at a project that they are not on', async () => {
    const { createChild, project, closedProject } = await setUpFirm();
    expect(await createChild('assigned', 'photos', closedProject.id)).toBe(false);
    expect(await createChild('assigned', 'photos', project.id)).toBe(true);
  });

  test('only the owner adds an event with no project', async () => {
    const { createChild } = await setUpFirm();
    expect(await createChild('assigned', 'events', null)).toBe(false);
    expect(await createChild('owner', 'events', null)).toBe(true);
  });

  test('a time entry must end after it starts', async () => {
    const { createChild, project } = await setUpFirm();
    expect(await createChild('assigned', 'timeEntries', project.id, { start: 5, end: 5 })).toBe(
      false,
    );
    expect(await createChild('assigned', 'timeEntries', project.id, { start: 5, end: 6 })).toBe(
      true,
    );
  });

  test('a status update cannot take another user’s id', async () => {
    const { accounts, buildChild, getReference, project } = await setUpFirm();
    const writeUpdateAs = ({ uid }) =>
      isAllowed(
        setDoc(
          getReference('assigned', 'statusUpdates', `task_${uid}`),
          buildChild('assigned', 'statusUpdates', project.id),
        ),
      );
    expect(await writeUpdateAs(accounts.owner)).toBe(false);
    expect(await writeUpdateAs(accounts.assigned)).toBe(true);
  });

  test.each([
    ['an older', -1, false],
    ['the same', 0, false],
    ['a newer', 1, true],
  ])('changing a field with %s group timestamp', async (_, offsetMs, expected) => {
    const { getReference, project } = await setUpFirm();
    const data = {
      ...buildUpdate('projects', { title: 'New' }),
      'fieldGroupUpdatedAt.title': project.fieldGroupUpdatedAt.title + offsetMs,
    };
    expect(await isAllowed(updateDoc(getReference('owner', 'projects', project.id), data))).toBe(
      expected,
    );
  });
});

describe('rule lookup limits', () => {
  // The emulator is more lenient than production, so the arithmetic is checked too.
  const COMPANY_AND_MEMBER_LOOKUPS = 2;

  test('a collaborator’s largest query stays within 10', async () => {
    const { clients, firm, projects } = await setUpFirm({ projectCount: PROJECTS_PER_QUERY });
    const tasks = collection(clients.assigned, `companies/${firm.companyId}/tasks`);
    expect(
      await isAllowed(
        getDocs(
          query(
            tasks,
            where(
              'projectId',
              'in',
              projects.map(({ id }) => id),
            ),
          ),
        ),
      ),
    ).toBe(true);
    expect(PROJECTS_PER_QUERY + COMPANY_AND_MEMBER_LOOKUPS).toBeLessThanOrEqual(10);
  });

  test('a collaborator’s widest batch stays within 20', async () => {
    const { clients, projects, getReference, buildChild } = await setUpFirm({
      projectCount: MAX_PROJECT_LOOKUPS_PER_BATCH,
    });
    const batch = writeBatch(clients.assigned);
    for (const { id } of projects) {
      for (const name of ['photos', 'timeEntries'])
        batch.set(
          getReference('assigned', name, createRecordId()),
          buildChild('assigned', name, id),
        );
    }
    expect(await isAllowed(batch.commit())).toBe(true);
    expect(2 * MAX_PROJECT_LOOKUPS_PER_BATCH + COMPANY_AND_MEMBER_LOOKUPS).toBeLessThanOrEqual(20);
  });
});
