import type { HomeScreen } from '../core/ports/device';

function readHomeScreen(): HomeScreen {
  // Only Apple's engine has `standalone`. An iPad calls itself a Mac, but no Mac has a touch screen.
  if (!('standalone' in navigator) || navigator.maxTouchPoints === 0) return null;
  return navigator.standalone ? 'added' : 'notAdded';
}

export const homeScreen = readHomeScreen();
