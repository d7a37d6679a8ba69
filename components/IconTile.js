import { StyleSheet, View } from 'react-native';
import { TONES } from '../constants/colors';
import { RADII } from '../constants/layout';
import Icon from './Icon';

export default function IconTile({ icon, tone = 'grey', size = 40 }) {
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: TONES[tone].fill }]}>
      <Icon name={icon} tone={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.tile },
});
