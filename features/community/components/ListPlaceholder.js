import EmptyState from '../../../components/EmptyState';
import SkeletonRows from '../../../components/SkeletonRows';

/** Fills an empty `list` of `useCachedList`. `noun` names its content; `emptyState` is EmptyState props. */
export default function ListPlaceholder({ list, noun, emptyState }) {
  if (list.status === 'loading') return <SkeletonRows />;
  if (list.status === 'offline') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="grey"
        title="You’re offline"
        message={`Get back online to load ${noun}.`}
      />
    );
  }
  if (list.status === 'failed') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="red"
        title={`Couldn’t load ${noun}`}
        message="Check your connection and try again."
        action={{ label: 'Retry', isBusy: list.isRefreshing, onPress: list.refresh }}
      />
    );
  }
  return list.canLoadMore ? null : <EmptyState {...emptyState} />;
}
