import { useState } from 'react';

/** Returns the list's sort order and its setter. Without a position, nearest falls back to newest. */
export function useJobOrder({ position, locate }) {
  const [chosenOrder, setChosenOrder] = useState('nearest');

  function changeOrder(order) {
    setChosenOrder(order);
    if (order === 'nearest') locate();
  }

  return [chosenOrder === 'nearest' && !position ? 'newest' : chosenOrder, changeOrder];
}
