import { BackHandler, Linking } from 'react-native';
import { type Layout, Navigation, OptionsModalPresentationStyle } from 'react-native-navigation';
import { useStore } from 'zustand';
import { PRESENTATION } from '../../core/routes';
import { sharing } from '../sharing';
import {
  countKept,
  type Entry,
  type NavigationDriver,
  navigator,
  openOn,
  openPath,
  ROOT,
  screensOf,
  setStack,
  stack,
  tabOf,
  topOf,
} from './stack';

const FRAME = 'Frame';

/** What the native side shows. Empty while it has no root. */
let shown: readonly Entry[] = [];

/** Each activity has its own, since Android never answers a command that was sent to one that is gone. */
type Queue = { last: Promise<void> };
let queue: Queue | undefined;

const isSheet = (entry: Entry) => PRESENTATION[entry.route.name] === 'sheet';

/** A sheet has no stack to push on, so a page opened from one is a modal too. */
const isModal = (entry: Entry, below: Entry) => PRESENTATION[entry.route.name] !== 'page' || isSheet(below);

// Each screen draws its own header.
const component = (entry: Entry) => ({
  id: entry.id,
  name: FRAME,
  passProps: { entry },
  options: { topBar: { visible: false } },
});

const stackOf = (entry: Entry): Layout => ({
  stack: {
    children: [{ component: component(entry) }],
    options: { modalPresentationStyle: OptionsModalPresentationStyle.fullScreen },
  },
});

function sheetOf(entry: Entry): Layout {
  const fade = (from: number, to: number) => ({ alpha: { from, to, duration: 150 } });
  return {
    component: {
      ...component(entry),
      options: {
        modalPresentationStyle: OptionsModalPresentationStyle.overCurrentContext,
        layout: { backgroundColor: 'transparent', componentBackgroundColor: 'transparent' },
        animations: { showModal: { enter: fade(0, 1) }, dismissModal: { exit: fade(1, 0) } },
      },
    },
  };
}

/**
 * A tap in a menu closes the menu and may show or dismiss a modal too. iOS presents a modal on whatever is on
 * top, and takes it down with that, so the menu has to go first.
 */
const menusGone = () => new Promise(requestAnimationFrame);

/** Sends one command towards the wanted stack. False when there is nothing to do. */
async function step(own: Queue): Promise<boolean> {
  if (own !== queue) return false;
  const wanted = screensOf(stack.getState());
  const kept = countKept(shown, wanted);
  const leavingModal = shown
    .slice(kept)
    .filter((entry, index) => isModal(entry, topOf(shown.slice(0, kept + index))))
    .at(-1);
  const next = wanted[kept];
  const below = topOf(shown);

  if (leavingModal) {
    shown = shown.slice(0, shown.indexOf(leavingModal));
    await menusGone();
    if (own === queue) await Navigation.dismissModal(leavingModal.id);
  } else if (kept < shown.length) {
    shown = shown.slice(0, kept);
    await Navigation.popTo(topOf(shown).id);
  } else if (next) {
    shown = [...shown, next];
    if (next.id === ROOT) await Navigation.setRoot({ root: stackOf(next) });
    else if (isModal(next, below)) {
      await menusGone();
      if (own === queue) await Navigation.showModal(isSheet(next) ? sheetOf(next) : stackOf(next));
    } else await Navigation.push(below.id, { component: component(next) });
  } else {
    return false;
  }
  return true;
}

/** One command at a time: iOS drops a transition that starts during another. */
function catchUp(): void {
  const own = queue;
  if (!own) return;
  own.last = own.last
    .then(() => step(own))
    .then((moved) => (moved ? catchUp() : undefined))
    .catch((error) => console.error('Navigation failed', error));
}

function openLink(url: string | null): void {
  if (url?.startsWith(sharing.linkBase())) openPath(url.slice(sharing.linkBase().length));
}

export const driver: NavigationDriver = {
  start({ Providers, Frame }, ready, openingTab) {
    Navigation.registerComponent(FRAME, () => ({ entry }: { entry: Entry }) => {
      const isTop = useStore(stack, (entries) => topOf(screensOf(entries)).id === entry.id);
      const route = useStore(stack, (entries) => (entry.id === ROOT ? tabOf(entries) : entry.route));
      return (
        <Providers>
          <Frame route={route} isTop={isTop} inSight />
        </Providers>
      );
    });

    // Android sends this again whenever it has rebuilt the activity under a running app.
    Navigation.events().registerAppLaunchedListener(async () => {
      queue = undefined;
      const [url] = await Promise.all([Linking.getInitialURL(), ready]);
      shown = [];
      queue = { last: Promise.resolve() };
      openOn(openingTab());
      openLink(url);
      catchUp();
    });
    stack.subscribe(catchUp);

    // The swipe from the edge on iOS is the one way to close a screen that does not pass through the stack.
    Navigation.events().registerScreenPoppedListener(({ componentId }) => {
      if (topOf(shown).id !== componentId) return;
      shown = shown.slice(0, -1);
      setStack(stack.getState().filter(({ id }) => id !== componentId));
    });

    Linking.addEventListener('url', ({ url }) => openLink(url));

    BackHandler.addEventListener('hardwareBackPress', () => {
      if (stack.getState().length === 1) return false;
      navigator.back();
      return true;
    });
  },

  setSurround({ dark, ground, bars }) {
    const system = {
      statusBar: { style: dark ? 'light' : 'dark', backgroundColor: 'transparent', drawBehind: true },
      navigationBar: { backgroundColor: bars },
    } as const;
    const layout = { backgroundColor: ground, componentBackgroundColor: ground };
    Navigation.setDefaultOptions({
      ...system,
      layout,
    });
    for (const entry of shown)
      Navigation.mergeOptions(entry.id, isSheet(entry) ? system : { ...system, layout });
  },
};
