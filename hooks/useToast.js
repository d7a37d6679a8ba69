import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);

/** Returns `showToast({ message, isError, action: { label, onPress } })`. Null hides it. */
export function useToast() {
  return useContext(ToastContext);
}
