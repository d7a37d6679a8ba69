import { useState } from 'react';

/** True for one render pass after `value` changes, so state can follow it without an effect. */
export function useHasChanged(value) {
  const [previousValue, setPreviousValue] = useState(undefined);
  if (value !== previousValue) setPreviousValue(value);
  return value !== previousValue;
}
