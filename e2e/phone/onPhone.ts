import { jest } from '@jest/globals';
import type { Phone } from '../driver/phone/phone';
import { mockNativeModules } from '../driver/phoneModules';

/** What is required after this runs on a fresh phone, without the rest of the app. */
export function onPhone(system: Phone['system'], state: Partial<Phone> = {}) {
  jest.resetModules();
  const phone: Phone = {
    system,
    dataFolder: ':memory:',
    position: 'denied',
    offline: false,
    picked: null,
    ...state,
  };
  return { phone, ...mockNativeModules(phone, null) };
}
