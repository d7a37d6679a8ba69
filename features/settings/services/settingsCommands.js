import { createRecord, updateRecord } from '../../../domain/records/changes';
import { selectUser } from '../../../domain/records/selectors';

export function setUnits({ store }, units) {
  return store.commit((state) => ({
    label: `Use ${units} units`,
    changes: [updateRecord('users', selectUser(state), { units })],
  }));
}

/** The rest of the company cannot read `users`, so the name is also written to `memberProfiles`. */
export function renameUser({ store }, name) {
  return store.commit((state) => ({
    label: 'Change your name',
    changes: [
      updateRecord('users', selectUser(state), { name }),
      createRecord('memberProfiles', { id: state.uid, name }),
    ],
  }));
}
