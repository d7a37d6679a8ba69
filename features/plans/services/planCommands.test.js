import { createLocalWorkspace } from '../../../tests/support/createLocalWorkspace';
import { UserError } from '../../../utils/UserError';
import { purchasePro, reconcilePlan } from './planCommands';

async function setUp(plan = 'free') {
  const callFunction = jest.fn(async () => undefined);
  return {
    callFunction,
    workspace: await createLocalWorkspace({ plan, backend: { callFunction } }),
  };
}

test('a paid purchase that the server did not confirm points to Restore purchases', async () => {
  const { workspace, callFunction } = await setUp();
  callFunction.mockRejectedValue(new UserError('Couldn’t reach Setout.'));

  await expect(purchasePro(workspace)).rejects.toThrow('Tap Restore purchases');
});

test('a purchase that the store completed later is sent to the server', async () => {
  const { workspace, callFunction } = await setUp();
  const { receipt } = await workspace.services.billing.purchase();

  await reconcilePlan(workspace);

  expect(callFunction).toHaveBeenCalledWith('verifyPurchase', { receipt });
});

test('a plan that is not near its end is not verified again', async () => {
  const { workspace, callFunction } = await setUp('pro');
  await workspace.services.billing.purchase();

  await reconcilePlan(workspace);

  expect(callFunction).not.toHaveBeenCalled();
});
