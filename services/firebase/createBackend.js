import { createAccountClient } from './createAccountClient';
import { createAuthClient } from './createAuthClient';
import { createCommunityClient } from './createCommunityClient';
import { createFunctionCaller } from './createFunctionCaller';
import { createInviteClient } from './createInviteClient';
import { createRemote } from './createRemote';

/** Everything that the app asks of Firebase, free of SDK types. */
export function createBackend({ auth, functions, createFirestore }) {
  const backend = {
    auth: createAuthClient(auth),
    account: createAccountClient(auth),
    callFunction: createFunctionCaller(functions),
  };

  // The sync engine replaces an instance that has failed for good, and these clients follow it.
  function openFirestore() {
    const firestore = createFirestore();
    backend.invites = createInviteClient({ auth, firestore });
    backend.community = createCommunityClient(firestore);
    return firestore;
  }

  backend.remote = createRemote(openFirestore(), openFirestore);
  return backend;
}
