export * from './air';
export * from './basics';
export * from './data';
export * from './garage';
export * from './logbook';
export * from './setups';
export * from './today';
export * from './tools';
