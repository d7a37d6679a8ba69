import { useCommand } from './useCommand';

const toDialString = (phone) => phone.replace(/^(\s*\+[\d\s]+)\(0\)/, '$1').replace(/[^\d+]/g, '');
const openUrl = ({ services }, url) => services.device.links.openUrl(url);

/** Opens the phone's own apps. */
export function useContactActions() {
  const open = useCommand(openUrl);
  return {
    openUrl: open,
    startCall: (phone) => open(`tel:${toDialString(phone)}`),
    startText: (phone) => open(`sms:${toDialString(phone)}`),
    startEmail: (email) => open(`mailto:${encodeURIComponent(email).replace('%40', '@')}`),
  };
}
