import { createAccountClient } from './createAccountClient';
import { createAuthClient } from './createAuthClient';
import { createCommunityClient } from './createCommunityClient';
import { createFunctionCaller } from './createFunctionCaller';
import { createInviteClient } from './createInviteClient';
import { createRemote } from './createRemote';

/** Everything that the app asks of Firebase, free of SDK types. */
export function createBackend({ auth, firestore, functions }) {
  return {
    auth: createAuthClient(auth),
    account: createAccountClient(auth),
    remote: createRemote(firestore),
    invites: createInviteClient({ auth, firestore }),
    community: createCommunityClient(firestore),
    callFunction: createFunctionCaller(functions),
  };
}
