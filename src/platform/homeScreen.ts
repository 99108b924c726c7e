import type { HomeScreen } from '../core/ports/device';

export const homeScreen: HomeScreen = null;
