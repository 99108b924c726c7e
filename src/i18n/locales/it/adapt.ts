export const adapt = {
  title: 'Adatta a oggi',
  quickTitle: 'Un getto di partenza',
  awaitingAir: 'Il getto compare qui. Bastano temperatura e altitudine.',
  fuelAndName: 'Benzina e nome',
  firstRun: {
    title: 'Ora: monta il {{jet}} e provalo',
    text: 'Poi di’ in Oggi se era magra, giusta o grassa. Così l’app impara il tuo motore.',
    fitted: { kart: 'È montato: aggiungi il mio kart', bike: 'È montato: aggiungi la mia moto' },
    added: '{{name}} aggiunto. Dopo un turno, di’ qui com’è andata.',
  },
  noAir: 'Aria non ancora inserita',
};
