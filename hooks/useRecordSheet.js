import { useCallback, useState } from 'react';

const NEW_RECORD = Symbol('new record');

/**
 * Tracks the sheet that adds a record or shows one of `records`. `record` is undefined while adding.
 * The sheet closes when its record is deleted, also by another device.
 */
export function useRecordSheet(records, initialId = null) {
  const [openId, setOpenId] = useState(initialId);
  const record = records.find(({ id }) => id === openId);
  return {
    isOpen: openId === NEW_RECORD || record !== undefined,
    record,
    openRecord: useCallback(({ id }) => setOpenId(id), []),
    openNewRecord: () => setOpenId(NEW_RECORD),
    close: () => setOpenId(null),
  };
}
