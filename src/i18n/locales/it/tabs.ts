export const tabs = {
  today: 'Oggi',
  simulation: 'Simulazione',
  logbook: 'Registro',
  garage: 'Garage',
};
