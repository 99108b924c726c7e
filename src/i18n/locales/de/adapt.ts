export const adapt = {
  title: 'An heute anpassen',
  quickTitle: 'Eine Düse zum Start',
  awaitingAir: 'Hier erscheint die Düse. Temperatur und Höhe genügen.',
  fuelAndName: 'Kraftstoff und Name',
  firstRun: {
    title: 'Als Nächstes: die {{jet}} einbauen und testen',
    text: 'Sag danach unter Heute, ob es mager, richtig oder fett lief. So lernt die App deinen Motor kennen.',
    fitted: { kart: 'Ist drin: mein Kart anlegen', bike: 'Ist drin: mein Motorrad anlegen' },
    added: '{{name}} angelegt. Sag nach dem Lauf hier, wie es war.',
  },
  noAir: 'Noch keine Luft',
};
