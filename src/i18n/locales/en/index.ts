export { common } from './common';
export { terms } from './terms';
