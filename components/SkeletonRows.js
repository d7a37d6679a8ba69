import { StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/colors';
import { RADII, SPACING } from '../constants/layout';
import Card from './Card';
import Row from './Row';

export default function SkeletonRows({ rowCount = 4, style }) {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={style}>
      <Card>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="md" style={styles.row}>
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={[styles.line, styles.title]} />
              <View style={[styles.line, styles.caption]} />
            </View>
          </Row>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.md },
  tile: { width: 40, height: 40, borderRadius: RADII.tile, backgroundColor: COLORS.divider },
  lines: { flex: 1, gap: SPACING.sm },
  line: { height: 12, borderRadius: RADII.badge, backgroundColor: COLORS.divider },
  title: { width: '65%' },
  caption: { width: '40%' },
});
