export const adapt = {
  title: 'Adapter au jour',
  quickTitle: 'Un gicleur de départ',
  awaitingAir: 'Saisissez l’air du jour, et le gicleur s’affiche ici.',
  fuelAndName: 'Carburant et nom',
};
