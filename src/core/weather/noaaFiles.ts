export const NOAA_CACHE = 'https://aviationweather.gov/data/cache/';
export const REPORTS_FILE = 'metars.cache.csv.gz';
export const STATIONS_FILE = 'stations.cache.json.gz';
