export { advice } from './advice';
export { common } from './common';
export { data } from './data';
export { input } from './input';
export { mixture } from './mixture';
export { terms } from './terms';
export { tune } from './tune';
