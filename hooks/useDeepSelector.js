import isDeepEqual from 'fast-deep-equal';
import { useRef } from 'react';
import { useStableSelector } from './useRecords';

/** As `useSelector`, for a small result that holds new objects. It is compared deeply. */
export function useDeepSelector(selector) {
  const previous = useRef(undefined);
  return useStableSelector((state) => {
    const next = selector(state);
    if (!isDeepEqual(previous.current, next)) previous.current = next;
    return previous.current;
  });
}
