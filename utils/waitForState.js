/** Resolves to the first truthy `selector(state)` of a zustand `store`. */
export function waitForState(store, selector) {
  return new Promise((resolve) => {
    const checkState = () => {
      const value = selector(store.getState());
      if (!value) return;
      unsubscribe();
      resolve(value);
    };
    const unsubscribe = store.subscribe(checkState);
    checkState();
  });
}
