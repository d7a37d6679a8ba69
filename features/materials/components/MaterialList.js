import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import ProjectSubscreen from '../../../components/ProjectSubscreen';
import Row from '../../../components/Row';
import { useBusyCommand } from '../../../hooks/useBusyCommand';
import { useProjectAccess } from '../../../hooks/useProjectAccess';
import { useRecords } from '../../../hooks/useRecords';
import { useRecordSheet } from '../../../hooks/useRecordSheet';
import { shareShoppingList } from '../services/materialCommands';
import { splitByPurchase } from '../services/materialLists';
import MaterialRow from './MaterialRow';
import MaterialSheet from './MaterialSheet';

const createSection = (title, materials) =>
  materials.length === 0
    ? []
    : [{ id: title, sectionHeader: { title, detail: materials.length } }, ...materials];

export default function MaterialList({ project }) {
  const { canManage } = useProjectAccess(project);
  const materials = useRecords('materialItems', project.id);
  const { toBuy, bought } = useMemo(() => splitByPurchase(materials), [materials]);
  const [shareList] = useBusyCommand(shareShoppingList);
  const sheet = useRecordSheet(materials);

  const footer = (canManage || toBuy.length > 0) && (
    <Row align="stretch">
      {toBuy.length > 0 && (
        <Button
          label="Share list"
          icon="share-outline"
          variant="secondary"
          style={styles.button}
          onPress={() => shareList(project)}
        />
      )}
      {canManage && (
        <Button
          label="Add"
          aria-label="Add material"
          icon="add"
          style={styles.button}
          onPress={sheet.openNewRecord}
        />
      )}
    </Row>
  );

  return (
    <ProjectSubscreen project={project} title="Materials" footer={footer}>
      <CardList
        items={[...createSection('To buy', toBuy), ...createSection('Bought', bought)]}
        renderRow={(material) => (
          <MaterialRow material={material} onEdit={canManage && sheet.openRecord} />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="cart-outline"
            tone="purple"
            title="No materials"
            message={
              canManage
                ? 'List what the job needs, tick it off as you buy, and send the rest to your merchant.'
                : 'What this project needs appears here.'
            }
          />
        }
      />
      {canManage && sheet.isOpen && (
        <MaterialSheet project={project} material={sheet.record} onClose={sheet.close} />
      )}
    </ProjectSubscreen>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
