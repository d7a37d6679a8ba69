import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import LinkRow from '../../../components/LinkRow';
import Section from '../../../components/Section';
import TextButton from '../../../components/TextButton';
import { SPACING } from '../../../constants/layout';
import { selectDefaultHandoverItems } from '../../../domain/handover';
import { useCommand } from '../../../hooks/useCommand';
import { useStableSelector } from '../../../hooks/useRecords';
import { formatCount } from '../../../utils/text';
import ChecklistSection from '../../checklists/components/ChecklistSection';
import { startHandoverChecklist } from '../services/completionCommands';
import DefaultItemsSheet from './DefaultItemsSheet';

/** The owner's view of `checklist`, or the way to start it, with the company's default list. */
export default function HandoverChecklist({ project, checklist, canManage }) {
  const defaultItems = useStableSelector(selectDefaultHandoverItems);
  const startChecklist = useCommand(startHandoverChecklist);
  const [isEditingDefaults, setIsEditingDefaults] = useState(false);
  return (
    <View>
      {checklist && <ChecklistSection project={project} checklist={checklist} />}
      {!checklist && canManage && (
        <Section title="Handover checklist">
          <Card>
            <LinkRow
              icon="checkbox-outline"
              tone="green"
              title="Start the checklist"
              subtitle={`From your standard list of ${formatCount(defaultItems.length, 'item')}`}
              onPress={() => startChecklist(project)}
            />
          </Card>
        </Section>
      )}
      {canManage && (
        <TextButton
          label="Edit your standard list"
          style={styles.editDefaults}
          onPress={() => setIsEditingDefaults(true)}
        />
      )}
      {isEditingDefaults && (
        <DefaultItemsSheet items={defaultItems} onClose={() => setIsEditingDefaults(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editDefaults: { alignSelf: 'flex-start', marginBottom: -SPACING.sm },
});
