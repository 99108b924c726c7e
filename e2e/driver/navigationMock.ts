import { jest } from '@jest/globals';

// react-native-navigation's mock calls an old alias of `observer`, which prints a warning at every launch.
jest.mock('remx', () => {
  const remx = jest.requireActual<{ observer: unknown }>('remx');
  return { ...remx, connect: () => remx.observer };
});
