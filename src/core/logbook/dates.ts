export * from '../text/dates';
