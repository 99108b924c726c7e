export { computeAir } from './air/density';
export { idealMainJet } from './mixture/richness';
