import { z } from 'zod';

const DELETION_GROUP = { deleted: z.boolean().default(false) };

/**
 * Describes one synced collection.
 *
 * - `groups`: mutable fields by field group. A conflict is settled per group.
 * - `fixedFields`: set at creation and immutable.
 * - `readers`: 'owner', 'members', 'assignees', 'author' or 'self'. Selects the listeners.
 * - `isProjectChild`: stored in the partition of its `projectId`.
 * - `getPath({ id, uid })`: document path, when not under the company.
 * - `serverTimeFields`: epoch-millisecond fields that the server replaces with its own time.
 * - `memberIdFields`: fields that may hold an invite id until the invite is accepted.
 * - `userNameFields`: fixed fields that the rules compare with the user's name on the server.
 * - `isNeededAtLaunch(record)`: keeps the record's partition in the launch set.
 */
export function defineCollection({
  groups = {},
  fixedFields = {},
  isDeletable = true,
  ...options
}) {
  const allGroups = isDeletable ? { deletion: DELETION_GROUP, ...groups } : groups;
  const fields = Object.assign({}, fixedFields, ...Object.values(allGroups));
  return {
    ownerField: 'ownerId',
    isProjectChild: false,
    serverTimeFields: [],
    memberIdFields: [],
    userNameFields: [],
    ...options,
    fields,
    fixedFieldNames: Object.keys(fixedFields),
    fieldNamesByGroup: Object.fromEntries(
      Object.entries(allGroups).map(([group, groupFields]) => [group, Object.keys(groupFields)]),
    ),
  };
}

/** A collection that only Cloud Functions write. */
export function defineServerCollection(options) {
  return defineCollection({ ...options, isDeletable: false, isServerWritten: true });
}
