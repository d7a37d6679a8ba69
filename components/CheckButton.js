import { COLORS, TONES } from '../constants/colors';
import { useServices } from '../hooks/useServices';
import Icon from './Icon';
import IconButton from './IconButton';

const APPEARANCES = {
  todo: { icon: 'ellipse-outline', color: COLORS.icon, checked: false },
  doing: { icon: 'contrast', color: TONES.blue.solid, checked: 'mixed' },
  done: { icon: 'checkmark-circle', color: TONES.green.solid, checked: true },
};

/** The round tick of a task or list item. `status` is 'todo', 'doing' or 'done'. */
export default function CheckButton({ status, label, disabled, onPress }) {
  const { haptics } = useServices().device;
  const { icon, color, checked } = APPEARANCES[status];

  function handlePress() {
    haptics.confirm();
    onPress();
  }

  return (
    <IconButton
      role="checkbox"
      label={label}
      aria-checked={checked}
      disabled={disabled}

      onPress={handlePress}
    >
      <Icon name={icon} size={27} style={{ color }} />
    </IconButton>
  );
}
