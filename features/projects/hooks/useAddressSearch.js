import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from '../../../hooks/useServices';
import { useIsOffline } from '../../../hooks/useSyncStatus';

// A phone's geocoder limits the request rate, so a search waits for a pause in typing.
const DEBOUNCE_MS = 500;
const MIN_TEXT_LENGTH = 3;

function useDebouncedValue(value) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}

/** The places that match `typedText`. `places` is undefined until a search has answered. */
export function useAddressSearch(typedText) {
  const { geocoder } = useServices();
  const isOffline = useIsOffline();
  const text = typedText.trim();
  const searchedText = useDebouncedValue(text);
  const hasText = text.length >= MIN_TEXT_LENGTH;
  const isEnabled = hasText && searchedText.length >= MIN_TEXT_LENGTH;
  const { data, error, isFetching, refetch } = useQuery({
    // A change of connection searches again.
    queryKey: ['addressSearch', searchedText, isOffline],
    queryFn: () => geocoder.search(searchedText),
    enabled: isEnabled,
    staleTime: Infinity,
    placeholderData: (previousPlaces) => (isEnabled ? previousPlaces : undefined),
  });
  return {
    places: isEnabled ? data : undefined,
    error: isEnabled ? error : null,
    isSearching: hasText && (isFetching || text !== searchedText),
    retry: () => refetch(),
  };
}
