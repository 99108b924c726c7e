import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { jest } from '@jest/globals';
import type { Device, Shown } from './app';
import type { Phone } from './phone/phone';
import { mockNativeModules } from './phoneModules';

type Library = typeof import('@testing-library/react-native/pure');
type Instance = ReturnType<ReturnType<Library['render']>['getByTestId']>;

const urlOf = (link: string) => (link.includes('://') ? link : `carbtuner://${link}`);
const pause = () => new Promise((resolve) => setTimeout(resolve, 5));

const takesTaps = (node: Instance | null): boolean =>
  !node ||
  (![node.props.style].flat(9).some((style) => style?.pointerEvents === 'none') && takesTaps(node.parent));

/** Returns a function that cancels every timer started since, as the end of a process would. */
function trackTimers() {
  const real = { setTimeout, setInterval };
  const started: NodeJS.Timeout[] = [];
  for (const [name, start] of Object.entries(real)) {
    Reflect.set(globalThis, name, (...args: [() => void, number]) => {
      started.push(start(...args));
      return started.at(-1);
    });
  }
  return () => {
    Object.assign(globalThis, real);
    for (const timer of started) clearTimeout(timer);
  };
}

/** Starts the real entry file in a fresh module registry, as a new process would. */
function launch(phone: Phone, link?: string) {
  jest.resetModules();
  // The app runs on real timers and promises here, not inside React's act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  const stopTimers = trackTimers();
  const native = mockNativeModules(phone, link === undefined ? null : urlOf(link));
  const { fireEvent, render }: Library = require('@testing-library/react-native/pure');
  const {
    ApplicationMock,
    mockNativeComponents,
    VISIBLE_SCREEN_TEST_ID,
  } = require('react-native-navigation/Mock');
  mockNativeComponents();
  const view = render(
    require('react').createElement(ApplicationMock, { entryPoint: () => require('../../index') }),
  );

  return {
    ...native,
    fireEvent,
    topScreen: () => view.getByTestId(VISIBLE_SCREEN_TEST_ID, { includeHiddenElements: true }),
    async kill() {
      view.unmount();
      await pause();
      stopTimers();
      for (const database of native.databases) database.close();
    },
  };
}

export async function openPhone(state: Partial<Phone> = {}): Promise<Device & { close(): Promise<void> }> {
  const dataFolder = mkdtempSync(join(tmpdir(), 'carb-tuner-'));
  const phone: Phone = {
    system: 'ios',
    dataFolder,
    position: 'denied',
    offline: false,
    picked: null,
    ...state,
  };
  const realNow = Date.now;
  const laidOut = new WeakSet<Instance>();
  let running = launch(phone);
  let touchedMs = 0;
  let instances: Instance[] = [];
  let focused: Instance | undefined;

  function describe(node: Instance | string, inText: boolean): (Shown | string)[] {
    if (typeof node === 'string') return [node];
    const { props } = node;
    const type: unknown = node.type;
    const children = node.children.flatMap((child: Instance | string) =>
      describe(child, inText || type === 'Text'),
    );
    if (typeof type !== 'string') return children;
    const state = (name: string) => Boolean(props[`aria-${name}`] ?? props.accessibilityState?.[name]);
    const simple = Object.entries(props).filter(([, value]) => ['string', 'number'].includes(typeof value));
    return [
      {
        key: instances.push(node) - 1,
        id: props.testID,
        label: props['aria-label'] ?? props.accessibilityLabel,
        value: type === 'TextInput' ? (props.value ?? '') : undefined,
        disabled: state('disabled') || props.editable === false,
        selected: state('selected') || state('checked') || props.value === true,
        props: Object.fromEntries(simple.map(([name, value]) => [name, String(value)])),
        inline: inText,
        children: type === 'RNSVGTSpan' && props.content ? [props.content] : children,
      },
    ];
  }

  async function look(): Promise<Shown> {
    instances = [];
    const [screen] = describe(running.topScreen(), false);
    // Nothing is measured under Jest, and a graph draws nothing until it has a width.
    const waiting = instances.filter((it) => it.props.onLayout && !laidOut.has(it));
    for (const instance of waiting) {
      laidOut.add(instance);
      const height = String(instance.type).includes('ScrollView') ? 700 : 64;
      const nativeEvent = { layout: { x: 0, y: 0, width: 358, height } };
      running.fireEvent(instance, 'layout', { nativeEvent, persist() {} });
    }
    return waiting.length > 0 ? look() : (screen as Shown);
  }

  /** Nothing is laid out under Jest, so every touch is on one spot, and only the time between two differs. */
  function touchAfter(ms: number) {
    touchedMs += ms;
    return { nativeEvent: { pageX: 0, pageY: 0, timestamp: touchedMs } };
  }

  async function leaveField() {
    if (focused && (await look()) && instances.includes(focused)) running.fireEvent(focused, 'blur');
    focused = undefined;
  }

  async function restart(link?: string, wipe = false) {
    await running.kill();
    if (wipe) rmSync(dataFolder, { recursive: true, force: true });
    running = launch(phone, link);
  }

  return {
    look,
    async press({ key, selected }, kind) {
      const instance = instances[key];
      if (!takesTaps(instance)) throw new Error('It takes no taps');
      if (String(instance.type) === 'RCTSwitch') running.fireEvent(instance, 'valueChange', !selected);
      else running.fireEvent(instance, kind === 'long' ? 'longPress' : 'press', touchAfter(1000));
      await pause();
    },
    async pressTwice({ key }, gapMs) {
      const first = instances[key];
      running.fireEvent(first, 'press', touchAfter(1000));
      await new Promise((resolve) => setTimeout(resolve, gapMs));
      await look();
      // If the control has gone, any other may have taken its place.
      const under = instances.includes(first)
        ? [first]
        : instances.filter((it) => it.props.onResponderRelease);
      const second = touchAfter(gapMs);
      for (const control of under) running.fireEvent(control, 'press', second);
      await pause();
    },
    async fill({ key }, text) {
      const field = instances[key];
      if (field !== focused) {
        await leaveField();
        running.fireEvent(field, 'focus', {});
        focused = field;
      }
      running.fireEvent.changeText(field, text);
      await pause();
    },
    saved: () => phone.saved,
    shared: async () => phone.shared,
    controls: {
      leaveField,
      async back() {
        // An open Modal is its own window on Android, and takes the button first.
        await look();
        const modal = instances.filter((it) => String(it.type) === 'Modal').at(-1);
        if (modal) running.fireEvent(modal, 'requestClose');
        else [...running.onBack].reverse().some((handler) => handler());
        await pause();
      },
      restart: (link) => restart(link),
      reinstall: () => restart(undefined, true),
      async openLink(link) {
        for (const listener of running.onUrl) listener({ url: urlOf(link) });
        await pause();
      },
      async setLocation(position) {
        phone.position = position;
      },
      async setOffline(offline) {
        phone.offline = offline;
        for (const report of running.onNetwork) report();
      },
      async setPickedFile(file) {
        phone.picked = file;
      },
      async setSensors(nearby, bluetooth = 'on') {
        phone.paddock = { nearby, bluetooth };
      },
      async setClock(isoTime) {
        const offset = Date.parse(isoTime) - realNow();
        Date.now = () => realNow() + offset;
      },
    },
    async close() {
      await running.kill();
      Date.now = realNow;
      rmSync(dataFolder, { recursive: true, force: true });
    },
  };
}
