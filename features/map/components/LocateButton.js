import MapButton from './MapButton';

/** `userPosition` is from useUserPosition. `onLocate` receives the position, when there is one. */
export default function LocateButton({ userPosition, onLocate }) {
  async function locateUser() {
    const position = await userPosition.locate();
    if (position) onLocate(position);
  }
  return (
    <MapButton
      icon="locate"
      label="Show my location"
      isBusy={userPosition.isLocating}
      onPress={locateUser}
    />
  );
}
