export const tabs = {
  today: 'Aujourd’hui',
  simulation: 'Simulation',
  logbook: 'Carnet',
  garage: 'Garage',
};
