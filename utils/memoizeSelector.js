import { shallow } from 'zustand/vanilla/shallow';

/** Reruns `selector(state)` only when an item of the array `selectInputs(state)` has changed. */
export function memoizeSelector(selectInputs, selector) {
  let inputs;
  let result;
  return (state) => {
    const nextInputs = selectInputs(state);
    if (!shallow(inputs, nextInputs)) {
      result = selector(state);
      inputs = nextInputs;
    }
    return result;
  };
}
