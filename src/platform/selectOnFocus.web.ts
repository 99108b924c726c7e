/** react-native-web's own prop selects only a moment after the focus, and so swallows a key typed meanwhile. */
export const selectOnFocus: typeof import('./selectOnFocus').selectOnFocus = {
  onFocus() {
    const field = document.activeElement;
    if (!(field instanceof HTMLInputElement)) return;
    const { value } = field;
    field.select();
    // Safari puts the caret under the finger after this.
    setTimeout(() => document.activeElement === field && field.value === value && field.select());
  },
};
