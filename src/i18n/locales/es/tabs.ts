export const tabs = {
  today: 'Hoy',
  simulation: 'Simulación',
  logbook: 'Registro',
  garage: 'Garaje',
};
