import { useState } from 'react';
import Button from '../../../components/Button';
import MenuSheet from '../../../components/sheets/MenuSheet';
import { TRADES } from '../../../domain/trades';
import { useCommand } from '../../../hooks/useCommand';
import { useCompany } from '../../../hooks/useRecords';
import { formatCount, joinCaption } from '../../../utils/text';
import { addChecklist } from '../services/checklistCommands';
import { listChecklistTemplates } from '../services/checklistTemplates';
import ChecklistTitleSheet from './ChecklistTitleSheet';
import CopyChecklistSheet from './CopyChecklistSheet';

/** Starts a checklist blank, from another project or from a template of the company's trades. */
export default function NewChecklistButton({ project }) {
  const tradeIds = useCompany()?.trades ?? [];
  const add = useCommand(addChecklist);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  const actions = [
    { label: 'Blank checklist', icon: 'add', onPress: () => setOpenSheet('blank') },
    {
      label: 'Copy from another project',
      icon: 'copy-outline',
      onPress: () => setOpenSheet('copy'),
    },
    ...listChecklistTemplates(tradeIds).map((template) => ({
      label: template.title,
      subtitle: joinCaption('Template', formatCount(template.itemTexts.length, 'item')),
      icon: TRADES.find(({ id }) => id === template.tradeId).icon,
      onPress: () => add(project, template),
    })),
  ];

  return (
    <>
      <Button label="New checklist" icon="add" onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <MenuSheet title="New checklist" actions={actions} onClose={closeSheet} />
      )}
      {openSheet === 'blank' && <ChecklistTitleSheet project={project} onClose={closeSheet} />}
      {openSheet === 'copy' && <CopyChecklistSheet project={project} onClose={closeSheet} />}
    </>
  );
}
