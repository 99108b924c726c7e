export const tabs = {
  today: 'Hoje',
  simulation: 'Simulação',
  logbook: 'Diário',
  garage: 'Garagem',
};
