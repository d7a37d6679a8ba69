import Card from '../Card';
import Icon from '../Icon';
import ListRow from '../ListRow';
import Sheet from './Sheet';

/** `actions` are `{ label, subtitle, icon, isDestructive, onPress }`; falsy ones are skipped. */
export default function MenuSheet({ title, actions, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Card>
        {actions.filter(Boolean).map(({ label, subtitle, icon, isDestructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={subtitle}
            titleColor={isDestructive ? 'danger' : 'title'}
            leading={<Icon name={icon} size={22} color={isDestructive ? 'danger' : 'secondary'} />}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}
