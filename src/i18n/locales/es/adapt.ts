export const adapt = {
  title: 'Adaptar a hoy',
  quickTitle: 'Un chiclé de partida',
  awaitingAir: 'Introduce el aire de hoy y el chiclé aparecerá aquí.',
  fuelAndName: 'Combustible y nombre',
};
