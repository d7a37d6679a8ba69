import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import Footer from '../../../components/Footer';
import Row from '../../../components/Row';
import DetailsSheet from '../../../components/sheets/DetailsSheet';
import Text from '../../../components/Text';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { useCommand } from '../../../hooks/useCommand';
import { useRecordSheet } from '../../../hooks/useRecordSheet';
import { usePins } from '../hooks/usePins';
import { addPin, movePin } from '../services/floorplanCommands';
import FloorplanCanvas from './FloorplanCanvas';
import PinList from './PinList';
import PinSheet from './PinSheet';

export default function FloorplanEditor({ floorplan, canManage }) {
  const pins = usePins(floorplan);
  const sheet = useRecordSheet(pins);
  const add = useCommand(addPin);
  const move = useCommand(movePin);
  // While the next tap chooses a position: `{ pin }` to move that pin, or `{}` to add one.
  const [placement, setPlacement] = useState(null);
  const stopPlacing = () => setPlacement(null);
  const isPlacing = canManage && placement !== null;
  useAndroidBack(stopPlacing, isPlacing);

  async function placePin(position) {
    stopPlacing();
    if (placement.pin) {
      await move(placement.pin, position);
      return;
    }
    const { isSuccess, value: id } = await add(floorplan, position);
    if (isSuccess) sheet.openRecord({ id });
  }

  return (
    <>
      <FloorplanCanvas
        floorplan={floorplan}
        pins={pins}
        selectedPinId={(placement?.pin ?? sheet.record)?.id}
        onOpenPin={sheet.openRecord}
        onMovePin={canManage ? move : undefined}
        onPlace={isPlacing ? placePin : undefined}
      />
      <PinList pins={pins} canManage={canManage} onOpen={sheet.openRecord} />
      {canManage && (
        <Footer>
          {isPlacing ? (
            <Row gap="md">
              <Text variant="row" aria-live="polite" style={styles.instruction}>
                Tap the plan where {placement.pin ? `pin ${placement.pin.number}` : 'the pin'} goes
              </Text>
              <Button label="Cancel" variant="secondary" onPress={stopPlacing} />
            </Row>
          ) : (
            <Button label="Add pin" icon="add" onPress={() => setPlacement({})} />
          )}
        </Footer>
      )}
      {sheet.record && canManage && (
        <PinSheet
          pin={sheet.record}
          onMove={() => setPlacement({ pin: sheet.record })}
          onClose={sheet.close}
        />
      )}
      {sheet.record && !canManage && (
        <DetailsSheet
          title={`Pin ${sheet.record.number}`}
          details={[{ label: 'Note', value: sheet.record.note || 'No note' }]}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ instruction: { flex: 1 } });
