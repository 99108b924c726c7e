import { memo, useDeferredValue, useLayoutEffect, useRef } from 'react';
import { createRoot } from 'react-dom/client';
import { useStore } from 'zustand';
import { PRESENTATION } from '../../core/routes';
import { setIdleDeadline } from '../idleDeadline.web';
import { followHistory } from './history.web';
import {
  type Entry,
  type FrameProps,
  type NavigationDriver,
  navigator,
  openOn,
  screensOf,
  stack,
  topOf,
  type Views,
} from './stack';

type LayerProps = Pick<Views, 'Frame'> & FrameProps & { isSheet: boolean };

const Layer = memo(function Layer({ Frame, route, isTop, isSheet, inSight }: LayerProps) {
  const layer = useRef<HTMLDivElement>(null);
  const lastFocused = useRef<HTMLElement>(null);

  // Focus enters a new screen, and returns to the control that opened a sheet when the sheet closes.
  useLayoutEffect(() => {
    if (!isTop || layer.current?.contains(document.activeElement)) return;
    (lastFocused.current?.isConnected ? lastFocused.current : layer.current)?.focus({ preventScroll: true });
  }, [isTop]);

  return (
    // biome-ignore lint/a11y/noStaticElementInteractions: it only hears events that rise from its controls
    <div
      ref={layer}
      className={inSight ? 'layer' : 'put-away'}
      tabIndex={-1}
      inert={inSight && !isTop}
      onFocus={({ target }) => {
        if (layer.current?.contains(target)) lastFocused.current = target;
      }}
      // On release, as react-native-web's own dialogs do, so that one press never closes both.
      onKeyUp={({ key, target }) => {
        const inside = target instanceof Node && layer.current?.contains(target);
        if (isSheet && inside && key === 'Escape') navigator.back();
      }}
    >
      <Frame route={route} isTop={isTop} inSight={inSight} />
    </div>
  );
});

const inSightAmong = (entries: readonly Entry[]) =>
  entries.slice(entries.map(({ route }) => PRESENTATION[route.name] === 'sheet').lastIndexOf(false));

/**
 * The top page or modal, and the sheets over it. The tab waits under them, so going back draws nothing anew. Any
 * other screen is taken down once the next one shows.
 */
function Layers({ Frame }: Pick<Views, 'Frame'>) {
  useLayoutEffect(() => document.querySelector('.splash')?.remove(), []);
  const wanted = useStore(stack);
  const entries = screensOf(wanted);
  const shown = inSightAmong(entries);
  const leaving = inSightAmong(screensOf(useDeferredValue(wanted)));
  const staying = [...new Set([...entries.slice(0, 1), ...shown])];
  return [...staying, ...leaving.filter(({ id }) => !staying.some((entry) => entry.id === id))].map(
    (entry) => (
      <Layer
        key={entry.id}
        Frame={Frame}
        route={entry.route}
        isTop={entry === topOf(entries)}
        isSheet={shown.indexOf(entry) > 0}
        inSight={shown.includes(entry)}
      />
    ),
  );
}

export const driver: NavigationDriver = {
  async start({ Providers, Frame }, ready, openingTab) {
    setIdleDeadline();
    // The safe area is measured while the database opens.
    const root = createRoot(document.getElementById('root') ?? document.body);
    root.render(<Providers>{null}</Providers>);
    await ready;
    openOn(openingTab());
    followHistory();
    root.render(
      <Providers>
        <Layers Frame={Frame} />
      </Providers>,
    );
  },

  setSurround({ language, dark, ground, bars }) {
    const page = document.documentElement;
    page.lang = language;
    page.style.colorScheme = dark ? 'dark' : 'light';
    page.style.backgroundColor = ground;
    for (const meta of document.querySelectorAll('meta[name=theme-color]'))
      meta.setAttribute('content', bars);
  },
};
