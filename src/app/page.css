/* The faces carry the names that the phones use, and claim every weight so that none is made bold twice. */
@font-face {
  font-family: Barlow-Medium;
  font-weight: 100 900;
  font-display: swap;
  src: url("@fontsource/barlow/files/barlow-latin-500-normal.woff2");
}

@font-face {
  font-family: Barlow-Bold;
  font-weight: 100 900;
  font-display: swap;
  src: url("@fontsource/barlow/files/barlow-latin-700-normal.woff2");
}

@font-face {
  font-family: BarlowCondensed-Bold;
  font-weight: 100 900;
  font-display: swap;
  src: url("@fontsource/barlow-condensed/files/barlow-condensed-latin-700-normal.woff2");
}

html {
  color-scheme: light dark;
  background-color: #eef0f2;
  -webkit-tap-highlight-color: transparent;
  /* Quick taps on a stepper must not zoom, and a pull on a list must not reload. */
  touch-action: manipulation;
  overscroll-behavior: none;
}

@media (prefers-color-scheme: dark) {
  html {
    background-color: #0b0d10;
  }
}

body {
  margin: 0;
}

/* The root fills the window too, because the safe area is measured against it. */
#root,
.layer,
.put-away,
.splash {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
}

.pane {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}

/* Neither painted nor reachable, but it keeps its styles, its layout and the place that it was scrolled to. */
.put-away {
  content-visibility: hidden;
  z-index: -1;
}

@supports not (content-visibility: hidden) {
  .put-away {
    visibility: hidden;
  }
}

/* Rows that are out of view are not laid out. */
[id^="kart-row-"] {
  content-visibility: auto;
  contain-intrinsic-size: auto 96px;
}

/* A browser counts two more screens as in view. While the air above is typed in, no row after the seventh is. */
@media (max-height: 1000px) {
  :focus-within ~ #kart-rows[aria-busy="true"] [id^="kart-row-"]:nth-child(n + 15) {
    content-visibility: hidden;
  }
}

/* A new jet then lays out its plate, and not its row. */
[id^="kart-plate-"] > div {
  position: absolute;
  inset: 0;
  contain: size layout;
}

/* Drawn inside the control, where no panel or scroller can clip it, in two tones so that it shows on yellow. */
:focus-visible {
  outline: 3px solid CanvasText;
  outline-offset: -3px;
  box-shadow: inset 0 0 0 5px Canvas;
}

.layer:focus-visible {
  outline: none;
  box-shadow: none;
}

.splash {
  align-items: center;
  justify-content: center;
  font-family: sans-serif;
}

/* Loads the text faces while the database opens, so that the first screen is laid out once. */
.splash::before,
.splash::after {
  content: "\a0";
  font-family: Barlow-Medium, sans-serif;
}

.splash::after {
  font-family: Barlow-Bold, sans-serif;
}

.splash h1 {
  padding: 12px 24px 16px;
  border-radius: 6px;
  background: #ffd400;
  color: #0e1116;
  font:
    44px BarlowCondensed-Bold,
    sans-serif;
}
