export const adapt = {
  title: 'Adaptar a hoje',
  quickTitle: 'Um giclê inicial',
  awaitingAir: 'Informe o ar de hoje e o giclê aparece aqui.',
  fuelAndName: 'Combustível e nome',
};
