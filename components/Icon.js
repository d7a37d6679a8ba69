import Ionicons from '@expo/vector-icons/Ionicons';
import { COLORS, TONES } from '../constants/colors';

/** A decorative Ionicon, coloured by a key of COLORS or, with `tone`, of TONES. */
export default function Icon({ name, size = 20, color = 'title', tone, style }) {
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={tone ? TONES[tone].text : COLORS[color]}
      style={style}
    />
  );
}
