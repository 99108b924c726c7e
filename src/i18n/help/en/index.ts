export * from './basics';
export * from './setups';
export * from './tools';
