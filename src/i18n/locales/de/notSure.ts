export const notSure = {
  title: 'Unsicher?',
  question: {
    straight: 'Was tat er bei Vollgas auf der Geraden?',
    corners: 'Und aus langsamen Kurven?',
    plug: 'Welche Farbe hat die Spitze der Zündkerze?',
    otherJets: 'Tut er das mit größeren und auch mit kleineren Düsen?',
    heat: 'Ein magerer Evo patscht nicht immer. Wie lief er gegen Ende?',
  },
  reply: {
    clean: 'Zog sauber bis zum Ende',
    pops: 'Patschte oder klingelte',
    fades: 'Ließ nach oder wurde heiß',
    burbles: 'Blubberte und drehte nicht aus',
    stumbles: 'Stotterte, schwer zu sagen wie',
    picksUp: 'Nahm sauber Gas an',
    bogs: 'Fiel mit hohlem Ton ins Loch',
    hangs: 'Hing, bis ein Gasstoß ihn frei machte',
    white: 'Weiß oder hellgrau',
    brown: 'Braun',
    black: 'Schwarz oder nass',
    unread: 'Nicht nachgesehen',
    same: 'Ja, mit jeder Düse gleich',
    differs: 'Nein, die Düse ändert es',
    untried: 'Nicht beides probiert',
    steady: 'So stark wie am Anfang',
    suffers: 'Weniger Drehzahl oder heißer als sonst',
    unnoticed: 'Kann ich nicht sagen',
  },
  outcome: {
    lean: 'Geh von mager aus',
    right: 'Es passt',
    rich: 'Er lief fett',
    notJetting: 'Es liegt nicht an der Bedüsung',
  },
  finding: {
    whitePlug:
      'Eine weiße Kerze wiegt schwerer als jedes andere Zeichen. Baue vor der nächsten Fahrt eine größere Düse ein. Bleibt sie weiß, suche nach Nebenluft.',
    pops: 'Ein Motor, der bei Vollgas patscht oder klingelt, kann festgehen. Baue vor der nächsten Fahrt eine größere Düse ein. Hilft keine, prüfe die Kraftstoffzufuhr und suche nach Nebenluft.',
    fades:
      'Nachlassen oder Hitze kann die einzige Warnung eines mageren Motors sein. Baue vor der nächsten Fahrt eine größere Düse ein und prüfe Kühlung und Kraftstoffzufuhr.',
    bogs: 'Ein hohler Ton heißt zu wenig Kraftstoff, also ist fetter der sichere Weg. Drehe auch die Luftschraube eine halbe Umdrehung hinein und suche nach Nebenluft.',
    stumbles:
      'Stottern kann mager oder fett sein, und nur mager zerstört Motoren. Probiere zuerst eine größere Düse. Wird es schlimmer, war er fett.',
    quietEvo:
      'Es kann gut passen, aber ein Evo kann auch mager sauber klingen. Dies ist die sichere Annahme. Ein Blick auf die Kerze klärt es.',
    burbles:
      'Blubbern bei Vollgas heißt zu viel Kraftstoff. Das kostet Tempo, nicht den Motor. Gehe Düse für Düse kleiner und prüfe jedes Mal die Kerze.',
    blackPlug:
      'Die Kerze ist schwarz, und nichts deutet auf mager. Auch eine langsame Auslaufrunde schwärzt sie, also gehe nur Düse für Düse kleiner.',
    clean: 'Er zog überall sauber, und nichts deutet auf mager oder fett.',
    everyJet:
      'Stottern mit jeder Düse hat eine andere Ursache. Prüfe Kerze und Stecker, Batterie und Kabel, Auslassschieber, Benzinpumpe und Filter. Schließe vor der nächsten Fahrt Nebenluft aus.',
    lowCircuit:
      'Lass die Hauptdüse. Gib sanfter Gas, bleib beim Bremsen vom Gas und prüfe den Auslassschieber. Drehe dann die Luftschraube eine halbe Umdrehung weiter heraus.',
  },
  use: '„{{verdict}}“ wählen',
  noVerdict: 'Ohne Urteil schließen',
};
