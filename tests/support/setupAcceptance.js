// The emulators update the app at any time, so React cannot expect each update inside act().
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
