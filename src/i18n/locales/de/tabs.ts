export const tabs = {
  today: 'Heute',
  simulation: 'Simulation',
  logbook: 'Logbuch',
  garage: 'Garage',
};
