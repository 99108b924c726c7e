export { common } from './common';
export { terms } from './terms';
export { input } from './input';
