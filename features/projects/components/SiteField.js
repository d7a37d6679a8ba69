import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import FormTextField from '../../../components/forms/FormTextField';
import Row from '../../../components/Row';
import { COLORS } from '../../../constants/colors';
import { SPACING } from '../../../constants/layout';
import { useServices } from '../../../hooks/useServices';
import { useUserPosition } from '../../map/hooks/useUserPosition';
import { useAddressSearch } from '../hooks/useAddressSearch';
import { useDroppedPin } from '../hooks/useDroppedPin';
import AddressSuggestions from './AddressSuggestions';
import CoordinateSheet from './CoordinateSheet';
import SitePreview from './SitePreview';

function getHint({ hasPin, address, isTyping, isLookingUp }) {
  if (!hasPin) return undefined;
  if (isTyping) return 'The pin moves only if you choose a suggestion.';
  if (isLookingUp) return 'Looking up the address…';
  return address === '' ? 'Type the address, or save with just the pin.' : undefined;
}

/** The form's `address` and `coordinate`. A dropped pin arrives as the route's `coordinate`. */
export default function SiteField({ form }) {
  const navigation = useNavigation();
  const hasMap = useServices().device.MapView !== null;
  const userPosition = useUserPosition();
  const [address, coordinate] = useWatch({
    control: form.control,
    name: ['address', 'coordinate'],
  });
  const [typedText, setTypedText] = useState('');
  const [isEnteringCoordinate, setIsEnteringCoordinate] = useState(false);
  const search = useAddressSearch(typedText);
  const { isLookingUp } = useDroppedPin(form, useRoute().params?.coordinate);
  const hasPin = coordinate !== null;

  function changeAddress(text) {
    setTypedText(text);
    form.setValue('address', text, { shouldDirty: true });
    form.clearErrors('address');
  }

  function selectPlace({ address: placeAddress, lat, lng }) {
    Keyboard.dismiss();
    changeAddress(placeAddress);
    setTypedText('');
    form.setValue('coordinate', { lat, lng }, { shouldDirty: true });
  }

  function dropPin(droppedCoordinate) {
    setTypedText('');
    navigation.setParams({ coordinate: droppedCoordinate });
  }

  function choosePin() {
    Keyboard.dismiss();
    setTypedText('');
    if (hasMap) navigation.navigate('PinPicker', { coordinate });
    else setIsEnteringCoordinate(true);
  }

  async function dropPinAtUser() {
    const position = await userPosition.locate();
    if (position) dropPin({ ...position });
  }

  return (
    <View style={styles.field}>
      <FormTextField
        form={form}
        name="address"
        label="Site address"
        placeholder="Street and town"
        hint={getHint({ hasPin, address, isTyping: typedText !== '', isLookingUp })}
        kind="name"
        autoComplete="off"
        trailing={
          (search.isSearching || isLookingUp) && (
            <ActivityIndicator aria-label="Searching" color={COLORS.muted} style={styles.spinner} />
          )
        }
        onChangeText={changeAddress}
      />
      <AddressSuggestions
        search={search}
        hasPin={hasPin}
        userPosition={userPosition}
        onSelect={selectPlace}
      />
      {hasPin ? (
        <SitePreview coordinate={coordinate} onAdjust={choosePin} />
      ) : (
        <Row wraps>
          <Button
            label="Drop a pin"
            icon="location-outline"
            variant="secondary"
            style={styles.button}
            onPress={choosePin}
          />
          <Button
            label="I’m on site"
            icon="locate-outline"
            variant="secondary"
            isBusy={userPosition.isLocating}
            style={styles.button}
            onPress={dropPinAtUser}
          />
        </Row>
      )}
      {isEnteringCoordinate && (
        <CoordinateSheet
          coordinate={coordinate}
          onSelect={dropPin}
          onClose={() => setIsEnteringCoordinate(false)}
        />
      )}
      {userPosition.permissionSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  spinner: { marginRight: SPACING.md },
  button: { flexGrow: 1 },
});
