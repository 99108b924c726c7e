import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { createRoot } from 'react-dom/client';
import { useStore } from 'zustand';
import { PRESENTATION } from '../../core/routes';
import { followHistory } from './history.web';
import { type NavigationDriver, navigator, stack, topOf, type Views } from './stack';

function Layer({ isTop, isSheet, children }: { isTop: boolean; isSheet: boolean; children: ReactNode }) {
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
      className="layer"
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
      {children}
    </div>
  );
}

/** The top page or modal, and the sheets over it. */
function Layers({ Frame }: Pick<Views, 'Frame'>) {
  const entries = useStore(stack);
  const sheets = entries.map(({ route }) => PRESENTATION[route.name] === 'sheet');
  return entries.slice(sheets.lastIndexOf(false)).map((entry, index) => {
    const isTop = entry === topOf(entries);
    return (
      <Layer key={entry.id} isTop={isTop} isSheet={index > 0}>
        <Frame route={entry.route} isTop={isTop} />
      </Layer>
    );
  });
}

export const driver: NavigationDriver = {
  async start({ Providers, Frame }, ready) {
    followHistory();
    await ready;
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
