import { isSample, type Reading } from '../records/reading';

export const asMadeUp = (weather: Reading): Reading =>
  isSample(weather) ? weather : { ...weather, caveats: [...weather.caveats, 'sample'] };
