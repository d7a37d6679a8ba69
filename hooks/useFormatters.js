import { createFormatters } from '../utils/createFormatters';
import { memoizeByReference } from '../utils/memoizeByReference';
import { useServices } from './useServices';

export const getFormatters = memoizeByReference(createFormatters);

export function useFormatters() {
  return getFormatters(useServices().device.locale);
}
