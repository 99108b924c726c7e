export const tabs = {
  today: 'Today',
  simulation: 'Simulation',
  logbook: 'Logbook',
  garage: 'Garage',
} as const;
