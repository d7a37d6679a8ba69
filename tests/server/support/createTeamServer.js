import { logger } from 'firebase-functions';
import { createFakeReceiptVerifier } from '../../../dev/functions/createFakeReceiptVerifier';
import { createInboxMailer } from '../../../dev/functions/createInboxMailer';
import { createAccountFunctions } from '../../../functions/accounts';
import { createBillingFunctions } from '../../../functions/billing';
import { createTeamFunctions } from '../../../functions/team';
import { createAdminClient, runCallable } from '../../support/firebaseAdmin';

/** The team, billing and account functions in this process. `overrides` replace dependencies. */
export function createTeamServer(overrides) {
  // Tests provoke the failures that the functions log.
  for (const level of ['warn', 'error']) jest.spyOn(logger, level).mockImplementation(jest.fn());
  const dependencies = {
    ...createAdminClient(),
    mailer: createInboxMailer(),
    receiptVerifier: createFakeReceiptVerifier(),
    mediaStore: { secrets: [], removePrefix: jest.fn() },
    ...overrides,
  };
  const functions = {
    ...createTeamFunctions(dependencies),
    ...createBillingFunctions(dependencies),
    ...createAccountFunctions(dependencies),
  };
  const read = async (path) => (await dependencies.firestore.doc(path).get()).data();
  return {
    ...dependencies,
    read,
    readRecord: (firm, collection, id) => read(`companies/${firm.companyId}/${collection}/${id}`),
    call: (name, account, data, claims) => runCallable(functions[name], account, data, claims),
  };
}

/** Matches the error of a refused call. */
export const matchRefusal = (reason) => ({ details: { reason } });
