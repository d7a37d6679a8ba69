import { useMemo } from 'react';
import { createPriceFormatters } from '../domain/createPriceFormatters';
import { useFormatters } from './useFormatters';

export function usePriceFormatters(currency) {
  const formatters = useFormatters();
  return useMemo(() => createPriceFormatters(formatters, currency), [formatters, currency]);
}
