/** Runs in the page. Lists the words on the top screen that are split across lines, or cut off without an ellipsis. */
export function layoutFaults(): string[] {
  const top = [...document.querySelectorAll('.layer:not([inert]), [aria-modal]')].at(-1) ?? document.body;
  const faults = new Set<string>();

  /** The stretch of the screen in which an element's text can be seen. Null if it is shortened on purpose. */
  function room(element: Element) {
    let [left, right] = [0, innerWidth];
    for (let box: Element | null = element; box; box = box.parentElement) {
      const style = getComputedStyle(box);
      if (style.textOverflow === 'ellipsis' && style.whiteSpace === 'nowrap') return null;
      if (style.overflowX === 'auto') return { left: -Infinity, right: Infinity };
      if (style.overflowX === 'visible' && style.borderRightWidth === '0px') continue;
      const edges = box.getBoundingClientRect();
      [left, right] = [Math.max(left, edges.left), Math.min(right, edges.right)];
    }
    return { left, right };
  }

  const texts = document.createTreeWalker(top, NodeFilter.SHOW_TEXT);
  for (let text = texts.nextNode(); text; text = texts.nextNode()) {
    if (text.parentElement?.closest('.put-away')) continue;
    const within = text.parentElement && room(text.parentElement);
    if (!within) continue;
    for (const word of (text.textContent ?? '').matchAll(/[\p{L}\d]+/gu)) {
      const range = new Range();
      range.setStart(text, word.index);
      range.setEnd(text, word.index + word[0].length);
      const pieces = [...range.getClientRects()].filter(({ width }) => width > 0);
      if (new Set(pieces.map((piece) => Math.round(piece.top))).size > 1) faults.add(`split: ${word[0]}`);
      if (pieces.some(({ left, right }) => left < within.left - 1 || right > within.right + 1))
        faults.add(`cut off: ${word[0]}`);
    }
  }
  return [...faults];
}
