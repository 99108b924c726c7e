import { type CSSProperties, memo, useLayoutEffect, useRef } from 'react';
import { createRoot } from 'react-dom/client';
import { useStore } from 'zustand';
import { PRESENTATION, type Route } from '../../core/routes';
import { followHistory } from './history.web';
import { type NavigationDriver, navigator, openOn, screensOf, stack, topOf, type Views } from './stack';

/** Not painted, but it keeps its layout and the place that it was scrolled to. */
const PUT_AWAY: CSSProperties = {
  position: 'fixed',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  contentVisibility: 'hidden',
};

type LayerProps = Pick<Views, 'Frame'> & { route: Route; isTop: boolean; isSheet: boolean; inView: boolean };

const Layer = memo(function Layer({ Frame, route, isTop, isSheet, inView }: LayerProps) {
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
      className={inView ? 'layer' : undefined}
      style={inView ? undefined : PUT_AWAY}
      tabIndex={-1}
      inert={!isTop}
      onFocus={({ target }) => {
        if (layer.current?.contains(target)) lastFocused.current = target;
      }}
      // On release, as react-native-web's own dialogs do, so that one press never closes both.
      onKeyUp={({ key, target }) => {
        const inside = target instanceof Node && layer.current?.contains(target);
        if (isSheet && inside && key === 'Escape') navigator.back();
      }}
    >
      <Frame route={route} isTop={isTop} />
    </div>
  );
});

/**
 * The top page or modal, and the sheets over it. A tab that is a list waits under them, so going back draws
 * nothing anew. Today does not: its fields would be in the page twice under any form that asks for air.
 */
function Layers({ Frame }: Pick<Views, 'Frame'>) {
  const entries = screensOf(useStore(stack));
  const page = entries.map(({ route }) => PRESENTATION[route.name] === 'sheet').lastIndexOf(false);
  return entries.map(
    (entry, index) =>
      ((index === 0 && entry.route.name !== 'today') || index >= page) && (
        <Layer
          key={entry.id}
          Frame={Frame}
          route={entry.route}
          isTop={entry === topOf(entries)}
          isSheet={index > page}
          inView={index >= page}
        />
      ),
  );
}

export const driver: NavigationDriver = {
  async start({ Providers, Frame }, ready, openingTab) {
    await ready;
    openOn(openingTab());
    followHistory();
    createRoot(document.getElementById('root') ?? document.body).render(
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
