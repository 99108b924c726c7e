import type { ComponentType } from 'react';
import type { RouteName, RouteParams } from '../core/routes';

/** Home comes with the first script. Every other screen is fetched when it is first needed. */
export const SCREENS: { [Name in RouteName]?: () => Promise<ComponentType<RouteParams[Name]>> } = {
  weather: async () => (await import('../screens/weather/WeatherScreen')).WeatherScreen,
  help: async () => (await import('../screens/help/HelpScreen')).HelpScreen,
  helpTopic: async () => (await import('../screens/helpTopic/HelpTopicScreen')).HelpTopicScreen,
  symptoms: async () => (await import('../screens/symptoms/SymptomsScreen')).SymptomsScreen,
};
