export const adapt = {
  title: 'Adaptar a hoy',
  quickTitle: 'Un chiclé de partida',
  awaitingAir: 'El chiclé aparece aquí. Bastan la temperatura y la altitud.',
  fuelAndName: 'Combustible y nombre',
  firstRun: {
    title: 'Ahora: monta el {{jet}} y pruébalo',
    text: 'Después, di en Hoy si fue pobre, bien o rico. Así la app aprende tu motor.',
    fitted: { kart: 'Ya está montado: añadir mi kart', bike: 'Ya está montado: añadir mi moto' },
    added: '{{name}} añadido. Tras rodar, di aquí cómo fue.',
  },
  noAir: 'Aún sin aire',
};
