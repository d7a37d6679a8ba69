import { StyleSheet, View } from 'react-native';
import { TONES } from '../constants/colors';
import { RADII } from '../constants/layout';
import { getInitials } from '../utils/text';
import Text from './Text';

const AVATAR_TONES = ['blue', 'purple', 'green', 'orange'];

function getToneForName(name) {
  const characterSum = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return AVATAR_TONES[characterSum % AVATAR_TONES.length];
}

export default function Avatar({ name, size = 40, tone = getToneForName(name) }) {
  const { fill, text } = TONES[tone];
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor: fill }]}>
      <Text
        variant="badge"
        allowFontScaling={false}
        style={{ color: text, fontSize: size * 0.37, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
});
