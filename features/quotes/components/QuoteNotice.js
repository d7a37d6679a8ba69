import Notice from '../../../components/Notice';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSyncState } from '../../../hooks/useRecords';

function describeStatus(view, actions, formatDate) {
  const { quote, quotes, status, details, currentDate, isProjectQuoting } = view;
  const revise = { label: 'Revise', onPress: actions.revise };
  if (quote.id !== quotes[0].id) {
    return {
      message: `This is an earlier version. The latest is ${quotes[0].number}.`,
      action: { label: 'Show the latest', onPress: () => actions.showVersion(null) },
      isNavigation: true,
    };
  }
  if (status === 'draft' && details.validUntil < currentDate) {
    return {
      kind: 'warning',
      message: 'The valid-until date has passed.',
      action: { label: 'Choose a new date', onPress: actions.openDetails },
    };
  }
  if (status === 'expired') {
    const message = `This quote expired on ${formatDate(details.validUntil)} without an answer.`;
    return { kind: 'warning', icon: 'time-outline', message, action: revise };
  }
  if (status === 'declined' && isProjectQuoting) {
    return {
      message: 'Revise the quote to try again, or delete the project if the job is lost.',
      action: { label: 'Delete project', color: 'danger', onPress: actions.deleteProject },
    };
  }
  if (status === 'sent' && details.issueDate === currentDate) {
    return {
      icon: 'paper-plane-outline',
      message: 'Marked as sent today.',
      action: { label: 'I didn’t send it', onPress: actions.returnToDraft },
    };
  }
  if (status === 'sent') {
    const message = `Sent on ${formatDate(details.issueDate)}. Waiting for an answer.`;
    return { icon: 'paper-plane-outline', message };
  }
  return null;
}

function describeConflict({ quote, quotes, hasLateEdits }, actions, syncState) {
  if (syncState === 'failed') {
    return {
      kind: 'error',
      message: 'A change to this quote couldn’t sync. Another device may have sent it first.',
      action: { label: 'Review in Sync status', onPress: actions.openSyncStatus },
      isNavigation: true,
    };
  }
  if (hasLateEdits && quote.id === quotes[0].id) {
    return {
      kind: 'warning',
      message: 'Changes made on another device missed this quote before it was sent.',
      action: { label: 'Revise with those changes', onPress: actions.revise },
    };
  }
  return null;
}

/** The one thing that the owner most needs to know about the quote in `view`, if any. */
export default function QuoteNotice({ view, actions, style }) {
  const { formatDate } = useFormatters();
  const syncState = useSyncState('quotes', view.quote.id);
  const notice =
    describeConflict(view, actions, syncState) ?? describeStatus(view, actions, formatDate);
  if (!notice || actions.isSending) return null;
  const { action, isNavigation, ...props } = notice;
  return <Notice {...props} action={(view.canManage || isNavigation) && action} style={style} />;
}
