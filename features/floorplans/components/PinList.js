import { StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import CardList from '../../../components/CardList';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import SyncBadge from '../../../components/SyncBadge';
import Text from '../../../components/Text';
import { COLORS } from '../../../constants/colors';
import { SPACING } from '../../../constants/layout';
import PinMarker from './PinMarker';

/** The notes under the image. Its height is fixed, so the image stays put as pins are added. */
export default function PinList({ pins, canManage, onOpen }) {
  const hints = [
    'Pinch or double-tap to zoom.',
    canManage && pins.length > 0 && 'Hold a pin to drag it.',
  ];
  const renderRow = (pin) => (
    <ListRow
      aria-label={`Pin ${pin.number}: ${pin.note || 'No note'}`}
      title={pin.note || 'No note'}
      titleColor={pin.note ? 'title' : 'muted'}
      leading={<PinMarker number={pin.number} size={30} />}
      trailing={<SyncBadge collection="floorplanPins" id={pin.id} />}
      hasChevron
      onPress={() => onOpen(pin)}
    />
  );
  return (
    <View style={styles.panel}>
      <CardList
        items={pins}
        renderRow={renderRow}
        ListEmptyComponent={
          <Card>
            <ListRow
              title="No pins yet"
              subtitle={canManage && 'Mark a spot and add a note for the team.'}
              leading={<IconTile icon="location-outline" />}
            />
          </Card>
        }
        ListHeaderComponent={
          <Text variant="caption" style={styles.hint}>
            {hints.filter(Boolean).join(' ')}
          </Text>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { height: '34%', borderTopWidth: 1, borderTopColor: COLORS.inputBorder },
  hint: { paddingBottom: SPACING.sm },
});
