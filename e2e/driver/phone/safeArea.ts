import { jest } from '@jest/globals';
import type { PropsWithChildren } from 'react';
import type { Phone } from './phone';

export const BARS = { top: 47, right: 0, bottom: 34, left: 0 };

/**
 * After SafeAreaUtils.kt: a provider reports how far its own view lies under the bars. On Android the navigation
 * library ends a screen above the navigation bar, and a Modal reaches under it.
 */
export function mockSafeArea(phone: Phone): void {
  const { createContext, createElement, use }: typeof import('react') = require('react');
  const InModal = createContext(false);
  const Insets = createContext<typeof BARS | null>(null);

  const native = require('react-native');
  const { Modal } = native;
  Object.defineProperty(native, 'Modal', {
    value: (props: object) => createElement(InModal, { value: true }, createElement(Modal, props)),
  });

  jest.doMock('react-native-safe-area-context', () => ({
    SafeAreaInsetsContext: Insets,
    SafeAreaProvider: function SafeAreaProvider({ children }: PropsWithChildren) {
      const underBar = use(InModal) || phone.system === 'ios';
      return createElement(Insets, { value: underBar ? BARS : { ...BARS, bottom: 0 } }, children);
    },
    useSafeAreaInsets: function useSafeAreaInsets() {
      const insets = use(Insets);
      if (!insets) throw new Error('No safe area value available');
      return insets;
    },
  }));
}
