const dataSet = { tap: '' };

/** page.css dims it. Given a function, react-native-web would draw the control again at each hover and focus too. */
export const pressedLook: typeof import('./pressedLook').pressedLook = (style) => ({ style, dataSet });
