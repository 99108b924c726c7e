export { computeAir } from './air/density';
export { idealMainJet } from './mixture/richness';
export { readMetar } from './weather/metar';
