import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import FormTextField from '../../../components/forms/FormTextField';
import Text from '../../../components/Text';
import { MAX_BODY_LENGTH } from '../../../domain/forum';
import { useFormatters } from '../../../hooks/useFormatters';

/** Has no `maxLength`, which would cut pasted text short without saying so. */
export default function PostBodyField({ form, ...props }) {
  const { formatNumber } = useFormatters();
  const characterCount = useWatch({ control: form.control, name: 'body' }).trim().length;
  return (
    <View>
      <FormTextField form={form} name="body" multiline {...props} />
      <Text
        variant="caption"
        color={characterCount > MAX_BODY_LENGTH ? 'danger' : 'muted'}
        isTabular
        style={styles.counter}
      >
        {`${formatNumber(characterCount)} / ${formatNumber(MAX_BODY_LENGTH)}`}
      </Text>
    </View>
  );
}

// Level with the label, where the keyboard cannot cover it.
const styles = StyleSheet.create({ counter: { position: 'absolute', top: 0, right: 0 } });
