export const adapt = {
  title: 'Adatta a oggi',
  quickTitle: 'Un getto di partenza',
  awaitingAir: 'Inserisci l’aria di oggi e il getto comparirà qui.',
  fuelAndName: 'Benzina e nome',
};
