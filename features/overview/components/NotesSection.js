import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Section from '../../../components/Section';
import Text from '../../../components/Text';
import { useProjectAccess } from '../../../hooks/useProjectAccess';
import NotesSheet from './NotesSheet';

function Note({ icon, label, text }) {
  return (
    <Row gap="md" align="flex-start" style={styles.note}>
      <Icon name={icon} color="secondary" />
      <View style={styles.texts}>
        <Text variant="label" color="muted">
          {label}
        </Text>
        <Text selectable>{text}</Text>
      </View>
    </Row>
  );
}

export default function NotesSection({ project }) {
  const { canManage } = useProjectAccess(project);
  const [isEditing, setIsEditing] = useState(false);
  const notes = [
    { icon: 'key-outline', label: 'Site access', text: project.accessNotes },
    { icon: 'reader-outline', label: 'Description', text: project.description },
  ].filter(({ text }) => text);
  if (notes.length === 0 && !canManage) return null;
  return (
    <Section
      title="Job notes"
      action={
        canManage && {
          label: notes.length > 0 ? 'Edit' : 'Add',
          accessibilityLabel: 'Edit job notes',
          onPress: () => setIsEditing(true),
        }
      }
    >
      <Card isPadded={notes.length === 0}>
        {notes.length === 0 && (
          <Text color="muted">Tell the team what the job is, how to get in and where to park.</Text>
        )}
        {notes.map((note) => (
          <Note key={note.label} {...note} />
        ))}
      </Card>
      {canManage && isEditing && (
        <NotesSheet project={project} onClose={() => setIsEditing(false)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ note: { padding: 14 }, texts: { flex: 1, gap: 2 } });
