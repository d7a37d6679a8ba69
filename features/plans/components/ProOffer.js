import { useQuery } from '@tanstack/react-query';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import OfflineNotice from '../../../components/OfflineNotice';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import TextButton from '../../../components/TextButton';
import { useContactActions } from '../../../hooks/useContactActions';
import { useRequest } from '../../../hooks/useRequest';
import { useServices } from '../../../hooks/useServices';
import { useIsOffline } from '../../../hooks/useSyncStatus';
import { useToast } from '../../../hooks/useToast';
import { purchasePro, restorePro } from '../services/planCommands';
import ProBenefits from './ProBenefits';

const STATUS_MESSAGES = {
  pending: 'The store is waiting for this payment to be approved. Pro switches on once it is.',
  cancelled: 'Purchase cancelled. You haven’t been charged.',
  notFound: 'The store account on this phone has no Pro subscription to restore.',
  unavailable: 'Purchases aren’t available in this version of Setout.',
};

const runPlanCommand = (workspace, command) => command(workspace);

function PurchaseControls({ offer, onUpgraded }) {
  const showToast = useToast();
  const request = useRequest(runPlanCommand, {
    onSuccess(status) {
      if (status !== 'purchased') return;
      showToast({ message: 'You’re on Setout Pro' });
      onUpgraded?.();
    },
  });
  const isRestoring = request.isPending && request.input === restorePro;
  const statusMessage = STATUS_MESSAGES[request.result];
  return (
    <>
      {statusMessage && <Notice message={statusMessage} />}
      {request.errorMessage && <Notice kind="error" message={request.errorMessage} />}
      <Button
        label="Subscribe to Pro"
        isBusy={request.isPending && !isRestoring}
        disabled={isRestoring}
        onPress={() => request.run(purchasePro)}
      />
      <Text variant="caption" align="center">
        {`Renews at ${offer.price} a ${offer.period} until you cancel in your store account. Cancelling deletes nothing.`}
      </Text>
      <TextButton
        label={isRestoring ? 'Restoring…' : 'Restore purchases'}
        disabled={request.isPending}
        onPress={() => request.run(restorePro)}
      />
    </>
  );
}

function OfferState({ offerQuery, onUpgraded }) {
  const { config } = useServices();
  const { startEmail } = useContactActions();
  const isOffline = useIsOffline();
  if (offerQuery.data === null) {
    return (
      <Notice
        message={`${STATUS_MESSAGES.unavailable} Email ${config.supportEmail} to ask for Pro.`}
        action={{ label: 'Email us', onPress: () => startEmail(config.supportEmail) }}
      />
    );
  }
  if (isOffline) return <OfflineNotice message="Upgrading needs a connection." />;
  if (offerQuery.data) return <PurchaseControls offer={offerQuery.data} onUpgraded={onUpgraded} />;
  if (offerQuery.isFetching) return <Button label="Getting the price…" isBusy />;
  return (
    <Notice
      kind="error"
      message="Couldn’t get the price from the store."
      action={{ label: 'Retry', onPress: offerQuery.refetch }}
    />
  );
}

/** What Pro gives and costs, and the way to buy or restore it. */
export default function ProOffer({ onUpgraded }) {
  const { billing, config } = useServices();
  const { openUrl } = useContactActions();
  const offerQuery = useQuery({ queryKey: ['proOffer'], queryFn: () => billing.getOffer() });
  return (
    <>
      <ProBenefits offer={offerQuery.data} />
      <OfferState offerQuery={offerQuery} onUpgraded={onUpgraded} />
      <Row gap="xl" justify="center">
        <TextButton label="Terms" color="muted" onPress={() => openUrl(config.termsUrl)} />
        <TextButton label="Privacy" color="muted" onPress={() => openUrl(config.privacyUrl)} />
      </Row>
    </>
  );
}
