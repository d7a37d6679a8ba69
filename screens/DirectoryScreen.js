import Directory from '../features/directory/components/Directory';

export default function DirectoryScreen({ route }) {
  return <Directory initialKind={route.params?.kind ?? 'all'} />;
}
