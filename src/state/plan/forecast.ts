import { ForecastSchema, type Forecasts, isCurrent } from '../../core/plan/forecast';
import { readSetting, writeSetting } from '../../db/settings';
import { write } from '../actions/write';
import { useDatabaseQuery } from '../database/queryClient';
import { timestamp } from '../services';

const SHOWN = { key: 'forecast', schema: ForecastSchema };
const ASIDE = { key: 'forecastAside', schema: ForecastSchema };

/** Undefined while loading, and null when there are none or they are too old. */
export const useKeptForecasts = () =>
  useDatabaseQuery(['forecast'], async (sql): Promise<Forecasts | null> => {
    const kept = [await readSetting(sql, SHOWN), await readSetting(sql, ASIDE)];
    const [shown, aside = null] = kept.filter((forecast) => forecast && isCurrent(forecast, timestamp()));
    return shown ? { shown, aside } : null;
  }).data;

export const keepForecasts = ({ shown, aside }: Forecasts) =>
  write(async ({ sql }) => {
    await writeSetting(sql, SHOWN, shown);
    await writeSetting(sql, ASIDE, aside);
  });
