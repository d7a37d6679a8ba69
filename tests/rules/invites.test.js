import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { createFirm } from '../../dev/seed/createFirm';
import { createAccount } from '../../dev/seed/emulatorAdmin';
import { addInvite } from '../../dev/seed/seedTeam';
import { createEmulatorClient } from '../support/emulatorClient';

const DENIED = { code: 'permission-denied' };

async function connectAs(account) {
  return getFirestore((await createEmulatorClient({ account })).handles.app);
}

async function setUp(inviteeFields) {
  const firm = await createFirm();
  const invitee = await createAccount(inviteeFields);
  const path = `invites/${addInvite(firm, invitee.email)}`;
  await firm.save();
  return { firm, invitee, path };
}

test('the verified address reads its invite', async () => {
  const { invitee, path } = await setUp();

  const invite = await getDoc(doc(await connectAs(invitee), path));

  expect(invite.get('companyName')).toBe('Ashby Electrical');
});

test('an unverified address cannot read its invite', async () => {
  const { invitee, path } = await setUp({ isVerified: false });

  await expect(getDoc(doc(await connectAs(invitee), path))).rejects.toMatchObject(DENIED);
});

test('another address can neither read nor list invites', async () => {
  const { path } = await setUp();
  const firestore = await connectAs(await createAccount());

  await expect(getDoc(doc(firestore, path))).rejects.toMatchObject(DENIED);
  await expect(getDocs(collection(firestore, 'invites'))).rejects.toMatchObject(DENIED);
});

test('the invitee cannot write an invite', async () => {
  const { firm, invitee, path } = await setUp();
  const firestore = await connectAs(invitee);
  const invite = { companyId: firm.companyId, email: invitee.email };

  await expect(setDoc(doc(firestore, `${path}-2`), invite)).rejects.toMatchObject(DENIED);
  await expect(updateDoc(doc(firestore, path), { companyId: 'other' })).rejects.toMatchObject(
    DENIED,
  );
  await expect(deleteDoc(doc(firestore, path))).rejects.toMatchObject(DENIED);
});

test('the owner cannot reset the mail quota or claim a purchase', async () => {
  const { firm } = await setUp();
  const firestore = await connectAs(firm.owner);
  const quota = doc(firestore, `companies/${firm.companyId}/inviteQuotas/daily`);

  await expect(setDoc(quota, { sendTimes: [] })).rejects.toMatchObject(DENIED);
  await expect(
    setDoc(doc(firestore, 'purchases/1'), { companyId: firm.companyId }),
  ).rejects.toMatchObject(DENIED);
});
