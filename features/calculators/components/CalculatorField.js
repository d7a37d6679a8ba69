import { StyleSheet, View } from 'react-native';
import FormChipField from '../../../components/forms/FormChipField';
import FormNumberField from '../../../components/forms/FormNumberField';
import FormPickerField from '../../../components/forms/FormPickerField';
import Text from '../../../components/Text';
import { SPACING } from '../../../constants/layout';
import { getInputUnit } from '../../../domain/calculators/evaluateCalculator';
import { parseImperialLength } from '../../../domain/calculators/imperialLength';

const MAX_CHIP_COUNT = 3;

function getKeyboardProps(input, { inchCount }) {
  if (!inchCount) return { keyboardType: input.isInteger ? 'number-pad' : 'decimal-pad' };
  // The decimal pad has no slash or quotes. Android falls back to its full keyboard.
  return {
    keyboardType: 'numbers-and-punctuation',
    autoCorrect: false,
    autoCapitalize: 'none',
    parseText: (text, locale) => parseImperialLength(text, locale, inchCount),
  };
}

function NumberField({ form, input, units, error, nextName }) {
  const unit = getInputUnit(input, units);
  return (
    <FormNumberField
      form={form}
      name={input.name}
      label={input.label}
      placeholder={input.allowsZero ? '0' : undefined}
      leading={
        unit.prefix && (
          <Text color="muted" style={styles.prefix}>
            {unit.prefix}
          </Text>
        )
      }
      suffix={unit.symbol}
      error={error}
      nextName={nextName}
      maxFractionDigits={6}
      {...getKeyboardProps(input, unit)}
    />
  );
}

/** One input of a calculator, sized to wrap two to a row. */
export default function CalculatorField(props) {
  const { form, input } = props;
  const ChoiceField = input.options?.length > MAX_CHIP_COUNT ? FormPickerField : FormChipField;
  return (
    <View style={input.isFullWidth ? styles.fullWidth : styles.halfWidth}>
      {input.options ? (
        <ChoiceField form={form} name={input.name} label={input.label} options={input.options} />
      ) : (
        <NumberField {...props} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%' },
  halfWidth: { flexBasis: '40%', flexGrow: 1 },
  prefix: { marginLeft: SPACING.md, marginRight: -6 },
});
