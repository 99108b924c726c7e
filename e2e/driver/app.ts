import assert from 'node:assert/strict';
import { performance } from 'node:perf_hooks';
import type { Position } from '../../src/core/ports/device';
import type { Paddock, TestSensor } from './bluetooth/paddock';

export type Words = string | RegExp;

/** A testID, or the elements that meet every condition given. The first of them is used unless `nth` says. */
export type Target =
  string | { id?: string; label?: Words; text?: Words; having?: Words; within?: Target; nth?: number };

/** What is on screen, in the same shape from both runners. */
export type Shown = {
  /** The runner's own handle on the element. */
  key: number;
  id?: string;
  label?: string;
  value?: string;
  disabled: boolean;
  selected: boolean;
  props: Record<string, string>;
  /** Part of a line of text, so not set apart by spaces. */
  inline: boolean;
  children: (Shown | string)[];
};

export type TestFile = { name: string; content: string | Uint8Array };
export type SavedFile = { name: string; text: string };

/** The part of the driver that each runner supplies. */
export type Device = {
  look(): Promise<Shown>;
  press(element: Shown, kind: 'tap' | 'long'): Promise<void>;
  /** The second tap goes to whatever is on that spot by then. */
  pressTwice(element: Shown, gapMs: number): Promise<void>;
  fill(element: Shown, text: string): Promise<void>;
  saved(): SavedFile | undefined;
  shared(): Promise<string | undefined>;
  controls: {
    /** Takes the focus from the field last typed in. */
    leaveField(): Promise<void>;
    /** Android's back button, or the browser's. */
    back(): Promise<void>;
    /** Closes the app and opens it on the same data, at a link if one is given. */
    restart(link?: string): Promise<void>;
    /** Opens the app with no data. */
    reinstall(): Promise<void>;
    /** Follows a whole link, or `<route>?<params>`, while the app is open. */
    openLink(link: string): Promise<void>;
    setLocation(position: Position | 'denied'): Promise<void>;
    setOffline(offline: boolean): Promise<void>;
    /** What the file picker returns from now on. Null cancels it. */
    setPickedFile(file: TestFile | TestFile[] | null): Promise<void>;
    /** The sensors in range from now on. Call it before the app first uses Bluetooth. */
    setSensors(nearby: TestSensor[], bluetooth?: Paddock['bluetooth']): Promise<void>;
    /** The clock runs on from this time. */
    setClock(isoTime: string): Promise<void>;
  };
};

/** Only a failure waits this long. It has to hold on a machine whose every core runs a test. */
const PATIENCE_MS = 30_000;

async function eventually<Result>(check: () => Result | Promise<Result>): Promise<Result> {
  // Made before the first wait, while the stack still holds the journey's line.
  const failure = new Error();
  const deadline = performance.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (performance.now() > deadline) throw Object.assign(failure, { message: String(error) });
      await new Promise((resolve) => setTimeout(resolve, 20));
    }
  }
}

const rawText = (node: Shown | string): string => {
  if (typeof node === 'string') return node;
  const text = node.children.map(rawText).join('');
  return node.inline ? text : ` ${text} `;
};
const tidy = (text: string) => text.replace(/\s+/g, ' ').trim();
const textOf = (node: Shown) => tidy(rawText(node));
const holds = (text: string, words: Words) =>
  typeof words === 'string' ? text.includes(tidy(words)) : words.test(text);
const equals = (text: string, words: Words) =>
  typeof words === 'string' ? tidy(text) === tidy(words) : words.test(text);
const descendants = (node: Shown): Shown[] =>
  node.children.flatMap((child) => (typeof child === 'string' ? [] : [child, ...descendants(child)]));
const named = (target: Target) =>
  JSON.stringify(target, (_, value) => (value instanceof RegExp ? String(value) : value));

function findAll(screen: Shown, target: Target): Shown[] {
  const { id, label, text, having, within, nth } = typeof target === 'string' ? { id: target } : target;
  const found = (within ? findAll(screen, within) : [screen])
    .flatMap(descendants)
    .filter((it) => id === undefined || it.id === id)
    .filter((it) => label === undefined || equals(it.label ?? '', label))
    .filter((it) => having === undefined || holds(textOf(it), having))
    .filter(
      (it) =>
        text === undefined || (it.children.some((c) => typeof c === 'string') && equals(textOf(it), text)),
    );
  return nth === undefined ? found : found.slice(nth).slice(0, 1);
}

export function appOn(device: Device) {
  async function find(target: Target | undefined): Promise<Shown> {
    const screen = await device.look();
    const element = target === undefined ? screen : findAll(screen, target)[0];
    assert(element, `Found no ${named(target ?? '')} on: ${textOf(screen)}`);
    return element;
  }
  const read = <Result>(target: Target | undefined, use: (element: Shown) => Result | Promise<Result>) =>
    eventually(async () => use(await find(target)));
  const act = (target: Target, use: (element: Shown) => Promise<void>) =>
    read(target, (element) => {
      assert(!element.disabled, `${named(target)} is disabled`);
      return use(element);
    });
  const given = <Value>(value: Value | undefined, missing: string): Value => value ?? assert.fail(missing);

  return {
    ...device.controls,
    eventually,

    tap: (target: Target) => act(target, (element) => device.press(element, 'tap')),
    /** Two taps on one spot. Two calls of `tap` are two deliberate taps, however fast they follow. */
    doubleTap: (target: Target, gapMs = 150) => act(target, (element) => device.pressTwice(element, gapMs)),
    longPress: (target: Target) => act(target, (element) => device.press(element, 'long')),
    /** Replaces what the field holds. */
    type: (target: Target, text: string) => act(target, (element) => device.fill(element, text)),

    sees: (words: Words, within?: Target) =>
      read(within, (it) => assert(holds(textOf(it), words), `Did not see ${words} in: ${textOf(it)}`)),
    doesNotSee: (words: Words, within?: Target) =>
      read(within, (it) => assert(!holds(textOf(it), words), `Saw ${words} in: ${textOf(it)}`)),
    count: (target: Target, expected: number) =>
      read(undefined, (screen) => {
        const { length } = findAll(screen, target);
        assert(
          length === expected,
          `Found ${length} of ${named(target)}, not ${expected}, on: ${textOf(screen)}`,
        );
      }),
    hasValue: (target: Target, expected: Words) =>
      read(target, ({ value = '' }) =>
        assert(equals(value, expected), `${named(target)} holds "${value}", not "${expected}"`),
      ),
    disabled: (target: Target, expected = true) =>
      read(target, (it) => assert(it.disabled === expected, `${named(target)}: disabled is ${it.disabled}`)),
    /** Also for a checked switch, box or radio button. */
    selected: (target: Target, expected = true) =>
      read(target, (it) => assert(it.selected === expected, `${named(target)}: selected is ${it.selected}`)),

    /** As it is now, with no waiting. For the few steps in which a phone and a browser differ. */
    exists: (target: Target) => read(undefined, (screen) => findAll(screen, target).length > 0),
    text: (target?: Target) => read(target, textOf),
    value: (target: Target) => read(target, ({ value }) => given(value, `${named(target)} is not a field`)),
    label: (target: Target) => read(target, ({ label }) => given(label, `${named(target)} has no label`)),
    prop: (target: Target, name: string) =>
      read(target, ({ props }) => given(props[name], `${named(target)} has no ${name}`)),
    savedFile: () => eventually(() => given(device.saved(), 'No file was saved')),
    sharedText: () => eventually(async () => given(await device.shared(), 'No text was shared')),
  };
}

export type App = ReturnType<typeof appOn>;
export type Journey = (name: string, steps: (app: App) => Promise<void>, options?: { skip: boolean }) => void;
