import { createRememberChange, selectMatchingItem, toItemFields } from '../../../domain/priceBook';
import { updateRecord } from '../../../domain/records/changes';
import { selectRecord } from '../../../domain/records/selectors';
import { UserError } from '../../../utils/UserError';

function assertUnique(state, fields) {
  const match = selectMatchingItem(state, fields);
  if (match && match.id !== fields.id) {
    throw new UserError(`“${match.description}” is already in your price book.`);
  }
}

export function addPriceBookItem({ store }, fields) {
  return store.commit((state) => {
    assertUnique(state, fields);
    return {
      label: `Add “${fields.description}” to the price book`,
      changes: [createRememberChange(state, fields)],
    };
  });
}

export function updatePriceBookItem({ store }, { id }, changedFields) {
  return store.commit((state) => {
    const item = selectRecord(state, 'priceBookItems', id);
    if (!item) throw new UserError('This item has been deleted.');
    const nextItem = { ...item, ...changedFields };
    if (changedFields.description || changedFields.kind) assertUnique(state, nextItem);
    return {
      label: `Edit “${nextItem.description}” in the price book`,
      changes: [updateRecord('priceBookItems', item, toItemFields(nextItem))],
    };
  });
}
