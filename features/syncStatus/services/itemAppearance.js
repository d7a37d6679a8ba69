const TONES_BY_STATE = { failed: 'red', blocked: 'yellow', waiting: 'grey', local: 'grey' };
const ICONS_BY_STATE = {
  failed: 'alert-circle-outline',
  blocked: 'pause-outline',
  waiting: 'time-outline',
  local: 'phone-portrait-outline',
};

/** The `icon` and `tone` of an unsynced item. */
export function getItemAppearance({ state, jobs }) {
  const icon = jobs && state === 'waiting' ? 'cloud-upload-outline' : ICONS_BY_STATE[state];
  return { icon, tone: TONES_BY_STATE[state] };
}
