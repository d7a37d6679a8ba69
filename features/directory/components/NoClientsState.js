import EmptyState from '../../../components/EmptyState';

export default function NoClientsState({ onAdd }) {
  return (
    <EmptyState
      icon="person-add-outline"
      title="No clients yet"
      message="Clients you add here, or with a new project, are one tap from a call."
      action={{ label: 'Add a client', variant: 'secondary', onPress: onAdd }}
    />
  );
}
