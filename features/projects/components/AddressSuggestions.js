import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import { useIsOffline } from '../../../hooks/useSyncStatus';
import { getUserMessage } from '../../../utils/UserError';

const PIN_ADVICE = 'Drop a pin instead. The address saves as you typed it.';

function SearchFailure({ search, userPosition }) {
  const isOffline = useIsOffline();

  async function allowLocation() {
    if (await userPosition.locate()) search.retry();
  }

  if (isOffline) return <Notice message={`Address search needs a connection. ${PIN_ADVICE}`} />;
  const action =
    search.error.reason === 'permission'
      ? { label: 'Allow location', onPress: allowLocation }
      : { label: 'Try again', onPress: search.retry };
  return (
    <Notice
      kind="warning"
      message={`${getUserMessage(search.error)} ${PIN_ADVICE}`}
      action={action}
    />
  );
}

/** The outcome of `search`, from useAddressSearch. */
export default function AddressSuggestions({ search, hasPin, userPosition, onSelect }) {
  const { places, error, isSearching } = search;
  if (places?.length > 0) {
    return (
      <Card>
        {places.map((place) => (
          <ListRow
            key={`${place.lat},${place.lng}`}
            title={place.address}
            subtitle={place.nearestAddress && `Near ${place.nearestAddress}`}
            leading={<Icon name="location-outline" color="accent" />}
            onPress={() => onSelect(place)}
          />
        ))}
      </Card>
    );
  }
  // With a pin in place, the address is only a label.
  if (hasPin || isSearching) return null;
  if (error) return <SearchFailure search={search} userPosition={userPosition} />;
  return places ? (
    <Notice message="No match yet. Add the town or postcode, or drop a pin." />
  ) : null;
}
