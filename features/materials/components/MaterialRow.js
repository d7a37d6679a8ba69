import { memo } from 'react';
import CheckButton from '../../../components/CheckButton';
import ListRow from '../../../components/ListRow';
import SyncBadge from '../../../components/SyncBadge';
import { useCommand } from '../../../hooks/useCommand';
import { useFormatters } from '../../../hooks/useFormatters';
import { togglePurchased } from '../services/materialCommands';
import { formatQuantity } from '../services/materialLists';

/** Read-only without `onEdit`. */
function MaterialRow({ material, onEdit }) {
  const toggle = useCommand(togglePurchased);
  return (
    <ListRow
      title={material.name}
      titleLineCount={0}
      titleColor={material.purchased ? 'muted' : 'title'}
      subtitle={formatQuantity(material, useFormatters())}
      leadingControl={
        onEdit && (
          <CheckButton
            status={material.purchased ? 'done' : 'todo'}
            label={`Bought ${material.name}`}
            onPress={() => toggle(material)}
          />
        )
      }
      trailing={<SyncBadge collection="materialItems" id={material.id} />}
      onPress={onEdit ? () => onEdit(material) : undefined}
    />
  );
}

export default memo(MaterialRow);
