import { createRecord, updateRecord } from '../../../domain/records/changes';
import { selectRecord, selectRecords } from '../../../domain/records/selectors';
import { getFormatters } from '../../../hooks/useFormatters';
import { formatShoppingList } from './materialLists';

export function addMaterial({ store }, project, { name, qty, unit }) {
  return store.commit({
    label: `Add material “${name}”`,
    changes: [createRecord('materialItems', { projectId: project.id, name, qty, unit })],
  });
}

export function updateMaterial({ store }, material, fields) {
  return store.commit({
    label: `Edit material “${material.name}”`,
    changes: [updateRecord('materialItems', material, fields)],
  });
}

export function togglePurchased({ store }, material) {
  return store.commit((state) => {
    const current = selectRecord(state, 'materialItems', material.id, material.projectId);
    const purchased = !(current ?? material).purchased;
    return {
      label: `Mark “${material.name}” as ${purchased ? 'bought' : 'still to buy'}`,
      changes: [updateRecord('materialItems', material, { purchased })],
    };
  });
}

export function shareShoppingList({ store, services }, project) {
  const { locale, sharing } = services.device;
  const materials = selectRecords(store.getState(), 'materialItems', project.id);
  return sharing.shareText(formatShoppingList(project, materials, getFormatters(locale)));
}
