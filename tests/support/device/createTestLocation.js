const TEST_POSITION = { lat: 51.4606, lng: -2.5978 };

/** A phone in Bristol, 0.8 km from the default test project. */
export function createTestLocation({ permission = 'granted' } = {}) {
  return {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => permission),
    getPosition: jest.fn(async () => TEST_POSITION),
  };
}
