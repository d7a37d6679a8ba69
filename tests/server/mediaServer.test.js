import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import os from 'node:os';
import path from 'node:path';
import { EMULATOR_PORTS } from '../../dev/emulators';
import { PROJECT_ID } from '../../dev/projectId';
import { createFirm } from '../../dev/seed/createFirm';
import { createAccount } from '../../dev/seed/emulatorAdmin';
import { createMediaKey } from '../../domain/mediaKeys';
import { createRecord, createRecordId } from '../../domain/records/changes';
import { selectRecords } from '../../domain/records/selectors';
import { createMediaServerClient } from '../../functions/support/createMediaServerClient';
import { createMediaApp } from '../../media-server/createMediaApp';
import { createHttpMediaStore } from '../../services/mediaServer/createHttpMediaStore';
import { openWorkspace } from '../../services/session/openWorkspace';
import { describeMediaStoreContract } from '../contracts/mediaStoreContract';
import { registerCleanup } from '../support/cleanup';
import { createEmulatorClient } from '../support/emulatorClient';
import { createAdminClient } from '../support/firebaseAdmin';
import { waitUntil } from '../support/waitUntil';

const SERVICE_TOKEN = createRecordId();
let firm, project, accounts, directory, serverUrl, clockOffsetMs;

beforeAll(async () => {
  firm = await createFirm();
  accounts = { owner: firm.owner, stranger: await createAccount() };
  for (const role of ['assigned', 'unassigned', 'removed'])
    accounts[role] = await firm.addCollaborator();
  firm.addDocument(`companies/${firm.companyId}/members/${accounts.removed.uid}`, {
    status: 'removed',
  });
  project = firm.addProject({ assigneeIds: [accounts.assigned.uid, accounts.removed.uid] });
  await firm.save();
});

beforeEach(async () => {
  clockOffsetMs = 0;
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'setout-media-'));
  const server = createMediaApp({
    directory,
    auth: createAdminClient().auth,
    documentsUrl: `http://127.0.0.1:${EMULATOR_PORTS.firestore}/v1/projects/${PROJECT_ID}/databases/(default)/documents`,
    serviceToken: SERVICE_TOKEN,
    getTime: () => Date.now() + clockOffsetMs,
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  serverUrl = `http://127.0.0.1:${server.address().port}`;
  registerCleanup(() => {
    server.close().closeAllConnections();
    fs.rmSync(directory, { recursive: true });
  });
});

const createKey = (role, scope = `projects/${project.id}`) =>
  `companies/${firm.companyId}/${scope}/${accounts[role].uid}/${createRecordId()}.jpg`;
const listStoredFiles = () =>
  fs
    .readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile());
const readUrl = async (url) => (await fetch(url)).text();

/** A phone whose MediaStore and downloads use the real server. */
async function connectPhone(role) {
  const { services } = await createEmulatorClient({ account: accounts[role] });
  const { files } = services.device;
  const { getIdToken } = services.backend.auth;
  const uploadFile = async (uri, url, options) =>
    (await fetch(url, { method: 'PUT', ...options, body: files.contents.get(uri) })).status;
  files.download = async (url, filePath) =>
    files.importFile(await files.writeTemporaryFile('download', await readUrl(url)), filePath);
  const mediaStore = createHttpMediaStore({ serverUrl, getIdToken, uploadFile });
  const createFile = async (content) => ({
    uri: await files.writeTemporaryFile('photo.jpg', content),
    mime: 'image/jpeg',
  });
  const putContent = async (key, content = 'photo bytes') =>
    mediaStore.put(key, await createFile(content));
  return {
    services: { ...services, mediaStore },
    mediaStore,
    files,
    getIdToken,
    createFile,
    putContent,
  };
}

async function openPhoneWorkspace(role) {
  const phone = await connectPhone(role);
  const workspace = await openWorkspace(phone.services, accounts[role].uid);
  registerCleanup(workspace.close);
  workspace.sync.start();
  await waitUntil(() => selectRecords(workspace.store.getState(), 'projects').length);
  return { ...phone, ...workspace };
}

/** Starts a raw PUT that announces `contentLength` bytes and sends only the first few. */
async function startUpload(phone, key, contentLength) {
  const headers = {
    Authorization: `Bearer ${await phone.getIdToken()}`,
    'Content-Length': contentLength,
  };
  const request = http.request(serverUrl, { method: 'PUT', path: `/media/${key}`, headers });
  request.write('first bytes');
  const outcome = new Promise((resolve) =>
    request.on('response', ({ statusCode }) => resolve(statusCode)).on('error', resolve),
  );
  return { request, outcome };
}

describeMediaStoreContract('the HTTP adapter', async () => {
  const { mediaStore, createFile } = await connectPhone('assigned');
  return {
    mediaStore,
    createKey: () => createKey('assigned'),
    createRefusedKey: () => createKey('owner'),
    createFile: async (content) => (await createFile(content)).uri,
    readUrl: async (url) => Buffer.from(await (await fetch(url)).arrayBuffer()),
  };
});

test('a collaborator’s photo reaches the owner’s phone', async () => {
  const [collaborator, owner] = [
    await openPhoneWorkspace('assigned'),
    await openPhoneWorkspace('owner'),
  ];
  const key = createMediaKey(collaborator.store.getState(), {
    projectId: project.id,
    extension: 'jpg',
  });
  const change = createRecord('photos', {
    projectId: project.id,
    storageKey: key,
    thumbnailKey: key,
    takenAt: Date.now(),
  });

  await collaborator.media.commitWithFiles({ label: 'Add a photo', changes: [change] }, [
    { key, ...(await collaborator.createFile('photo bytes')) },
  ]);

  await waitUntil(
    () =>
      selectRecords(owner.store.getState(), 'photos', project.id)[0]?.uploadState === 'uploaded',
  );
  expect(owner.files.contents.get(await owner.media.getUri(key)).toString()).toBe('photo bytes');
});

describe.each(['stranger', 'unassigned', 'removed'])('a %s user', (role) => {
  test('cannot read a project’s media', async () => {
    const key = createKey('owner');
    await (await connectPhone('owner')).putContent(key);
    await expect((await connectPhone(role)).mediaStore.getUrl(key)).rejects.toMatchObject({
      code: 'refused',
    });
  });

  test('cannot upload to a project', async () => {
    await expect((await connectPhone(role)).putContent(createKey(role))).rejects.toMatchObject({
      code: 'refused',
    });
  });
});

test('even the owner cannot write another uploader’s key', async () => {
  await expect(
    (await connectPhone('owner')).putContent(createKey('assigned')),
  ).rejects.toMatchObject({ code: 'refused' });
});

test('even the owner cannot remove another uploader’s key', async () => {
  await expect(
    (await connectPhone('owner')).mediaStore.remove(createKey('assigned')),
  ).rejects.toMatchObject({ code: 'refused' });
});

test('only the owner writes company media', async () => {
  await (await connectPhone('owner')).putContent(createKey('owner', 'company'));
  await expect(
    (await connectPhone('assigned')).putContent(createKey('assigned', 'company')),
  ).rejects.toMatchObject({ code: 'refused' });
});

test('a request without a valid ID token gets 401', async () => {
  const response = await fetch(`${serverUrl}/links/${createKey('owner')}`, {
    headers: { Authorization: 'Bearer forged' },
  });
  expect(response.status).toBe(401);
});

test.each([
  '../outside.jpg',
  'companies/a/company/b/..%2F..%2Fc.jpg',
  'companies/a/other/b/c.jpg',
  'incoming/file.jpg',
])('the key %s gets 400', async (key) => {
  const { outcome } = await startUpload(await connectPhone('owner'), key, 11);
  expect(await outcome).toBe(400);
});

test('an upload over 100 MB gets 413 before its body is sent', async () => {
  const { outcome } = await startUpload(
    await connectPhone('owner'),
    createKey('owner'),
    100 * 1024 * 1024 + 1,
  );
  expect(await outcome).toBe(413);
});

test('an interrupted upload leaves no file and succeeds on retry', async () => {
  const phone = await connectPhone('assigned');
  const key = createKey('assigned');
  const { request } = await startUpload(phone, key, 1000);
  await waitUntil(() => listStoredFiles().length === 1);

  request.destroy();
  await waitUntil(() => listStoredFiles().length === 0);
  await phone.putContent(key, 'whole photo');

  expect(await readUrl(await phone.mediaStore.getUrl(key))).toBe('whole photo');
});

describe('a download URL', () => {
  async function createDownloadUrl() {
    const phone = await connectPhone('owner');
    const key = createKey('owner');
    await phone.putContent(key);
    return phone.mediaStore.getUrl(key);
  }

  test('expires after five minutes', async () => {
    const url = await createDownloadUrl();
    clockOffsetMs = 5 * 60000;
    expect((await fetch(url)).status).toBe(403);
  });

  test('cannot be extended', async () => {
    const url = await createDownloadUrl();
    expect((await fetch(url.replace('expires=', 'expires=9'))).status).toBe(403);
  });
});

describe('removal by the Cloud Functions', () => {
  function removePrefix(prefix, token = SERVICE_TOKEN) {
    jest.replaceProperty(process, 'env', {
      ...process.env,
      MEDIA_SERVER_URL: serverUrl,
      MEDIA_SERVICE_TOKEN: token,
    });
    return createMediaServerClient().removePrefix(prefix);
  }

  test('removes one project’s media and no other', async () => {
    const phone = await connectPhone('owner');
    const logoKey = createKey('owner', 'company');
    await Promise.all([phone.putContent(createKey('owner')), phone.putContent(logoKey)]);

    await removePrefix(`companies/${firm.companyId}/projects/${project.id}/`);

    expect(listStoredFiles().map(({ name }) => name)).toEqual([path.basename(logoKey)]);
  });

  test('needs the service token', async () => {
    await expect(removePrefix(`companies/${firm.companyId}/`, 'wrong token')).rejects.toThrow(
      '401',
    );
  });

  test('cannot name every company at once', async () => {
    await expect(removePrefix('companies/')).rejects.toThrow('400');
  });
});
