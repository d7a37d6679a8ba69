import { useState } from 'react';
import CardList from '../../../components/CardList';
import LinkRow from '../../../components/LinkRow';
import { useCommand } from '../../../hooks/useCommand';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinCaption } from '../../../utils/text';
import UpgradeSheet from '../../plans/components/UpgradeSheet';
import { useUnsyncedItems } from '../hooks/useUnsyncedItems';
import { getItemAppearance } from '../services/itemAppearance';
import { canRetryItem, retryItems } from '../services/syncCommands';
import DiscardItemSheet from './DiscardItemSheet';
import SyncSummary from './SyncSummary';
import UnsyncedItemSheet from './UnsyncedItemSheet';

const SECTIONS = [
  { title: 'Couldn’t sync', states: ['failed'] },
  { title: 'Waiting', states: ['waiting', 'blocked'] },
  { title: 'On this phone only', states: ['local'] },
];

function listRows(items, onRetry) {
  return SECTIONS.flatMap(({ title, states }) => {
    const sectionItems = items.filter((item) => states.includes(item.state));
    if (sectionItems.length === 0) return [];
    const retryableItems = sectionItems.filter(canRetryItem);
    const action = retryableItems.length > 0 && {
      label: 'Retry all',
      onPress: () => onRetry(retryableItems),
    };
    const sectionHeader = { title, detail: String(sectionItems.length), action };
    return [{ id: title, sectionHeader }, ...sectionItems];
  });
}

export default function UnsyncedList() {
  const items = useUnsyncedItems();
  const { formatDateTime } = useFormatters();
  const retry = useCommand(retryItems);
  // `{ name, itemId }`. A sheet closes by itself when its item syncs.
  const [sheet, setSheet] = useState(null);
  const openItem = items.find((item) => item.id === sheet?.itemId);
  const closeSheet = () => setSheet(null);

  const getCaption = ({ label, projectTitle, createdAt }) =>
    joinCaption(
      projectTitle && !label.includes(projectTitle) && projectTitle,
      createdAt && formatDateTime(createdAt),
    );

  function retryAfterUpgrade() {
    closeSheet();
    retry(items.filter((item) => item.cause === 'planLimit'));
  }

  function renderRow(item) {
    const hasProblem = item.state === 'failed' || item.state === 'blocked';
    return (
      <LinkRow
        {...getItemAppearance(item)}
        title={item.label}
        subtitle={hasProblem ? item.reason : getCaption(item)}
        subtitleColor={item.state === 'failed' ? 'danger' : undefined}
        onPress={() => setSheet({ name: 'details', itemId: item.id })}
      />
    );
  }

  return (
    <>
      <CardList
        items={listRows(items, retry)}
        renderRow={renderRow}
        ListHeaderComponent={SyncSummary}
      />
      {openItem && sheet.name === 'details' && (
        <UnsyncedItemSheet
          item={openItem}
          caption={getCaption(openItem)}
          onRetry={() => {
            closeSheet();
            retry([openItem]);
          }}
          onDiscard={() => setSheet({ name: 'discard', itemId: openItem.id })}
          onUpgrade={() => setSheet({ name: 'upgrade' })}
          onClose={closeSheet}
        />
      )}
      {openItem && sheet.name === 'discard' && (
        <DiscardItemSheet item={openItem} onClose={closeSheet} />
      )}
      {sheet?.name === 'upgrade' && (
        <UpgradeSheet reason="projects" onUpgraded={retryAfterUpgrade} onClose={closeSheet} />
      )}
    </>
  );
}
