import { Platform } from 'react-native';

// index.ts imports both readers on both platforms.
it("imports the other platform's reader, whose native module is absent", () => {
  const modulePath = Platform.OS === 'ios' ? './healthConnectReader' : './appleHealthReader';

  expect(() => jest.requireActual(modulePath)).not.toThrow();
});
