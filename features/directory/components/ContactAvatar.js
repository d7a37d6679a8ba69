import Avatar from '../../../components/Avatar';

export default function ContactAvatar({ contact, size }) {
  const tone = contact.member?.status === 'invited' ? 'grey' : undefined;
  return <Avatar name={contact.name} size={size} tone={tone} />;
}
