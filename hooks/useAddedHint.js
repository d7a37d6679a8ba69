import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const MAX_NAME_LENGTH = 24;

/** A long name would add lines to the hint, and move the fields while the user types. */
function shortenName(name) {
  const characters = [...name];
  if (characters.length <= MAX_NAME_LENGTH) return name;
  return `${characters.slice(0, MAX_NAME_LENGTH).join('').trimEnd()}…`;
}

/** For a form that stays open after adding: `[hint, confirmAdded]`. Call `confirmAdded(name)`. */
export function useAddedHint(initialHint) {
  const [hint, setHint] = useState(initialHint);

  function confirmAdded(name) {
    const confirmation = `Added “${shortenName(name)}”. Type the next one.`;
    setHint(confirmation);
    AccessibilityInfo.announceForAccessibility(confirmation);
  }

  return [hint, confirmAdded];
}
