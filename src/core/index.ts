export { computeAir } from './air/density';
export { readLoggerFile } from './loggers/readLoggerFile';
export { readMeterLog } from './meters/readMeterLog';
export { idealMainJet } from './mixture/richness';
export { readRuuvi } from './sensors/ruuvi';
export { readMetar } from './weather/metar';
