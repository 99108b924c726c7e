import type { TextInputProps } from 'react-native';

/** The props with which a field's text is typed over. */
export const selectOnFocus: Pick<TextInputProps, 'selectTextOnFocus' | 'onFocus'> = {
  selectTextOnFocus: true,
};
