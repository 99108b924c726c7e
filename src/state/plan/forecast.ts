import { type Forecast, ForecastSchema, isCurrent } from '../../core/plan/forecast';
import { readSetting, writeSetting } from '../../db/settings';
import { write } from '../actions/write';
import { useDatabaseQuery } from '../database/queryClient';
import { timestamp } from '../services';

const FORECAST = { key: 'forecast', schema: ForecastSchema };

/** Undefined while loading, and null when there is none or it is too old. */
export const useKeptForecast = () =>
  useDatabaseQuery(['forecast'], async (sql) => {
    const kept = await readSetting(sql, FORECAST);
    return kept && isCurrent(kept, timestamp()) ? kept : null;
  }).data;

export const keepForecast = (forecast: Forecast) => write(({ sql }) => writeSetting(sql, FORECAST, forecast));
