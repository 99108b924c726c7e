export { computeAir } from './air/density';
export { idealMainJet } from './mixture/richness';
export { readRuuvi } from './sensors/ruuvi';
export { readMetar } from './weather/metar';
