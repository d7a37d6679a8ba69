import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import Row from '../../../components/Row';

/** Lays tiles out in `columnCount` equal columns, however few there are. */
export default function TileRow({ columnCount, style, children }) {
  const tiles = Children.toArray(children);
  return (
    <Row style={style}>
      {Array.from({ length: columnCount }, (_, index) => (
        <View key={index} style={styles.cell}>
          {tiles[index]}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { flex: 1, flexDirection: 'row' } });
