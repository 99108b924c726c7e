import { useColours, useScheme } from '../../ui/theme';

const MATERIALS = {
  light: { alloy: '#E2E5E9', steel: '#B4BCC8', rubber: '#414853', brass: '#D9C08A', fuel: '#CDE9E4' },
  dark: { alloy: '#343B46', steel: '#5A6472', rubber: '#0B0D10', brass: '#85703F', fuel: '#1B4541' },
};

/** The theme's colours, with those of what a carburetor is made of. */
export const usePaints = () => ({ ...useColours(), ...MATERIALS[useScheme()] });
