import Row from '../../../components/Row';
import Text from '../../../components/Text';
import TextButton from '../../../components/TextButton';

export default function AccountLink({ prompt, label, onPress }) {
  return (
    <Row gap="xs" justify="center" wraps>
      <Text color="muted">{prompt}</Text>
      <TextButton label={label} onPress={onPress} />
    </Row>
  );
}
