import type { ComponentType } from 'react';
import type { RouteName, RouteParams } from '../core/routes';
import { SimulationScreen } from '../screens/simulation/SimulationScreen';

/** What a fresh install opens on comes with the first script. Every other screen is fetched when it is first needed. */
export const SCREENS: { [Name in RouteName]: () => Promise<ComponentType<RouteParams[Name]>> } = {
  weather: async () => (await import('../screens/weather/WeatherScreen')).WeatherScreen,
  simulation: async () => SimulationScreen,
  today: async () => (await import('../screens/today/TodayScreen')).TodayScreen,
  logbook: async () => (await import('../screens/logbook/LogbookScreen')).LogbookScreen,
  garage: async () => (await import('../screens/garage/GarageScreen')).GarageScreen,
  kart: async () => (await import('../screens/kart/KartScreen')).KartScreen,
  engine: async () => (await import('../screens/kart/EngineScreen')).EngineScreen,
  fuels: async () => (await import('../screens/fuels/FuelsScreen')).FuelsScreen,
  weekend: async () => (await import('../screens/weekend/WeekendScreen')).WeekendScreen,
  addRun: async () => (await import('../screens/run/AddRunScreen')).AddRunScreen,
  run: async () => (await import('../screens/run/RunScreen')).RunScreen,
  wizard: async () => (await import('../screens/wizard/WizardScreen')).WizardScreen,
  setup: async () => (await import('../screens/setup/SetupScreen')).SetupScreen,
  adapt: async () => (await import('../screens/adapt/AdaptScreen')).AdaptScreen,
  compare: async () => (await import('../screens/compare/CompareScreen')).CompareScreen,
  parts: async () => (await import('../screens/parts/PartsScreen')).PartsScreen,
  share: async () => (await import('../screens/share/ShareScreen')).ShareScreen,
  receive: async () => (await import('../screens/receive/ReceiveScreen')).ReceiveScreen,
  openFile: async () => (await import('../screens/openFile/OpenFileScreen')).OpenFileScreen,
  importCsv: async () => (await import('../screens/importCsv/ImportCsvScreen')).ImportCsvScreen,
  jetChart: async () => (await import('../screens/jetChart/JetChartScreen')).JetChartScreen,
  plan: async () => (await import('../screens/plan/PlanScreen')).PlanScreen,
  rules: async () => (await import('../screens/rules/RulesScreen')).RulesScreen,
  sensor: async () => (await import('../screens/sensor/SensorScreen')).SensorScreen,
  importMeter: async () => (await import('../screens/importMeter/ImportMeterScreen')).ImportMeterScreen,
  importLogger: async () => (await import('../screens/importLogger/ImportLoggerScreen')).ImportLoggerScreen,
  tracks: async () => (await import('../screens/tracks/TracksScreen')).TracksScreen,
  preferences: async () => (await import('../screens/preferences/PreferencesScreen')).PreferencesScreen,
  recent: async () => (await import('../screens/recent/RecentScreen')).RecentScreen,
  help: async () => (await import('../screens/help/HelpScreen')).HelpScreen,
  helpTopic: async () => (await import('../screens/helpTopic/HelpTopicScreen')).HelpTopicScreen,
  symptoms: async () => (await import('../screens/symptoms/SymptomsScreen')).SymptomsScreen,
};
