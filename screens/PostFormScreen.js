import ThreadForm from '../features/community/components/ThreadForm';

export default function PostFormScreen({ route }) {
  return <ThreadForm post={route.params?.post} />;
}
