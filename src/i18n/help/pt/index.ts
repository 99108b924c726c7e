export * from './air';
export * from './basics';
export * from './board';
export * from './data';
export * from './logbook';
export * from './setups';
export * from './tools';
