export const NOAA_CACHE_URL = 'https://aviationweather.gov/data/cache/';

export const NOAA_REPORTS_URL = `${NOAA_CACHE_URL}metars.cache.csv.gz`;
