import { BARS } from '../driver/phone/safeArea';
import { onPhone } from './onPhone';

const HEIGHT = 844;
const KEYBOARD_TOP = 500;

/** Draws one control inside the app's own providers. */
async function show(system, name, props, language = 'en') {
  onPhone(system);
  require('react-native-navigation/Mock').mockNativeComponents();
  const { startI18n, setLanguage } = require('../../src/i18n/language');
  startI18n();
  await setLanguage(language, []);
  const { createElement } = require('react');
  const { act, render } = require('@testing-library/react-native/pure');
  const { DeviceEventEmitter, KeyboardAvoidingView, StyleSheet } = require('react-native');
  const { Providers } = require('../../src/app/Providers');
  const view = render(
    createElement(Providers, {}, createElement(require(`../../src/ui/${name}`)[name], props)),
  );
  const frame = () => view.UNSAFE_getByType(KeyboardAvoidingView).findByType('View');
  const paddingOf = (element) => StyleSheet.flatten(element.props.style).paddingBottom;
  return {
    view,
    paddingOf,
    lift: () => paddingOf(frame()),
    layOut: (height) =>
      act(() => frame().props.onLayout({ persist() {}, nativeEvent: { layout: { y: 0, height } } })),
    keyboard: (event, screenY) =>
      act(async () => DeviceEventEmitter.emit(`keyboard${event}`, { endCoordinates: { screenY } })),
  };
}

const SHEET = { title: 'Rename', closeLabel: 'Close', onClose() {}, testID: 'sheet' };

test.each(['android', 'ios'])(
  "a sheet's buttons are clear of the bar at the bottom on %s",
  async (system) => {
    const { view, paddingOf } = await show(system, 'Sheet', SHEET);
    expect(paddingOf(view.getByTestId('sheet'))).toBe(BARS.bottom);
  },
);

test.each([
  ['android', ['DidShow']],
  ['ios', ['WillShow', 'DidShow']],
])("a sheet's content ends at the keyboard on %s", async (system, events) => {
  const { view, paddingOf, lift, layOut, keyboard } = await show(system, 'Sheet', SHEET);
  await layOut(HEIGHT);
  for (const event of events) await keyboard(event, KEYBOARD_TOP);
  expect(HEIGHT - lift() - paddingOf(view.getByTestId('sheet'))).toBe(KEYBOARD_TOP);
});

test.each([
  ['Sheet', HEIGHT],
  ['Screen', HEIGHT - BARS.bottom],
])('a closed keyboard leaves no gap under a %s on Android', async (name, height) => {
  const { lift, layOut, keyboard } = await show('android', name, SHEET);
  await layOut(height);
  await keyboard('DidShow', KEYBOARD_TOP);
  expect(lift()).toBeGreaterThan(0);
  // ReactRootView.java sends the height between the bars as the keyboard's place.
  await keyboard('DidHide', HEIGHT - BARS.top - BARS.bottom);
  expect(lift()).toBe(0);
});

// RCTTextInputComponentView.mm puts a button with this label over a number pad.
test.each(['Stepper', 'TextField'])(
  "a %s's number pad has a Done key in the app's language",
  async (name) => {
    const { view } = await show(
      'ios',
      name,
      { label: 'Hauptdüse', inputMode: 'decimal', testID: 'mainJet' },
      'de',
    );
    expect(view.getByTestId('mainJet').props.inputAccessoryViewButtonLabel).toBe('Fertig');
  },
);

test('a notice is read out, once', async () => {
  await show('ios', 'Toast', { text: 'Setup deleted', closeLabel: 'Close', onClose() {} });
  expect(require('react-native').AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['Setup deleted'],
  ]);
});
