import { StyleSheet } from 'react-native';
import Chip from './Chip';
import Row from './Row';

/** Chooses one of `options` (`{ id, label, icon }`), or several when `value` is an array. */
export default function ChipGroup({ label, options, value, onChange }) {
  const isMultiple = Array.isArray(value);
  const toggleOption = (id) =>
    value.includes(id) ? value.filter((other) => other !== id) : [...value, id];
  return (
    <Row wraps role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.group}>
      {options.map(({ id, label: optionLabel, icon }) => (
        <Chip
          key={id}
          label={optionLabel}
          icon={icon}
          role={isMultiple ? 'checkbox' : 'radio'}
          isSelected={isMultiple ? value.includes(id) : value === id}
          onPress={() => onChange(isMultiple ? toggleOption(id) : id)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ group: { rowGap: 0 } });
