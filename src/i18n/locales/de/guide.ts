export const guide = {
  group: {
    start: 'Zum Einstieg',
    setups: 'Setups',
    air: 'Die Luft',
    raceDay: 'Renntag',
    app: 'Die App und deine Daten',
  },
  noTopic: 'Dieses Thema gibt es nicht. Die Hilfe auf der Startseite listet alle auf.',
  symptoms: 'Fehlersuche',
  symptomsDetail: 'Vom Laufverhalten zur Abhilfe',
  where: 'Wo läuft er schlecht?',
  how: 'Was macht er?',
  place: { low: 'Aus langsamen Kurven', mid: 'Bei Teillast', high: 'Auf der Geraden' },
  symptom: {
    low: {
      lean: 'Fällt mit hohlem Ton ins Loch, oder die Drehzahl bleibt beim Gaswegnehmen oben',
      rich: 'Hängt oder stottert, und ein Gasstoß macht ihn frei',
    },
    mid: {
      lean: 'Ruckelt, klingelt oder wird schlapp',
      rich: 'Blubbert und qualmt, wird nur langsam frei',
    },
    high: {
      lean: 'Patscht, rasselt oder lässt nach und wird heiß',
      rich: 'Viertaktet und dreht nicht aus',
    },
  },
  cause: {
    low: { lean: 'Leerlaufsystem: wohl zu mager', rich: 'Leerlaufsystem: wohl zu fett' },
    mid: { lean: 'Nadelbereich: wohl zu mager', rich: 'Nadelbereich: wohl zu fett' },
    high: { lean: 'Hauptdüse: wohl zu mager', rich: 'Hauptdüse: wohl zu fett' },
  },
  cure: {
    low: {
      lean: 'Drehe die Luftschraube hinein. Reicht das nicht, baue eine größere Leerlaufdüse ein. Lass die Hauptdüse.',
      rich: 'Drehe die Luftschraube heraus. Reicht das nicht, baue eine kleinere Leerlaufdüse ein. Lass die Hauptdüse.',
    },
    mid: {
      lean: 'Setze den Clip eine Kerbe tiefer, damit die Nadel höher hängt. Ab der letzten Kerbe nimm eine fettere Nadel. Auch hier kann zu mager zum Kolbenfresser führen.',
      rich: 'Setze den Clip eine Kerbe höher, damit die Nadel tiefer hängt. Ab der obersten Kerbe nimm eine magerere Nadel.',
    },
    high: {
      lean: 'Halte an, bevor er festgeht. Baue eine größere Hauptdüse ein und prüfe vor dem nächsten Lauf das Kerzenbild.',
      rich: 'Baue die nächstkleinere Hauptdüse ein, Schritt für Schritt, und prüfe jedes Mal das Kerzenbild.',
    },
  },
  notJetting: 'Ursachen außer der Bedüsung',
  otherCauses: {
    low: {
      lean: 'Nebenluft am Ansaugstutzen oder an einem Kurbelwellendichtring, eine verstopfte Leerlaufdüse oder ausgebrochene Membranen.',
      rich: 'Ein klemmender oder falsch eingestellter Auslassschieber. Fahrweise: zu schnelles Gasgeben bei niedriger Drehzahl oder Gas beim Bremsen. Ein undichtes Schwimmernadelventil.',
    },
    mid: {
      lean: 'Nebenluft, ein zu niedriger Stand in der Schwimmerkammer oder ein zu früh öffnender Auslassschieber.',
      rich: 'Verschleiß an Nadel oder Mischrohr, ein zu hoher Kraftstoffstand oder ein spät öffnender Auslassschieber.',
    },
    high: {
      lean: 'Kraftstoffmangel durch Pumpe, Filter oder Tankentlüftung. Nebenluft, eine lose Airbox oder schlechte Kühlung.',
      rich: 'Ein schmutziger oder nasser Luftfilter, eine verrußte Kerze, eine schwache Batterie, ein kalter Motor oder ein geschlossen klemmender Auslassschieber.',
    },
  },
  quietEvo:
    'Ein magerer Evo patscht nicht immer. Er verliert vielleicht nur Drehzahl oder wird heiß, also prüfe vor dem Abmagern die Kerze.',
  everyJet:
    'Stottert er mit jeder Düse gleich, liegt es nicht an der Bedüsung. Prüfe Zündung, Auslassschieber und Kraftstoffzufuhr.',
  which: 'Um welches geht es?',
  tryOn: 'Erster Versuch an {{name}}',
  unknownParts: 'Ein Schritt geht von dem aus, was im Vergaser ist, und das ist nicht bekannt.',
  noStep:
    'Dieses Teil hat in der Richtung keinen Schritt mehr, oder im Düsenkasten liegt keine Düse nah genug.',
  judgedIn: 'Geprüft in der heutigen Luft: {{air}}.',
  judgedWithoutAir: 'Nicht in der heutigen Luft geprüft. Gib zuerst unter Heute die Temperatur ein.',
  logLean: 'Zuerst die {{jet}} als mager notieren',
  noted: '{{name}}: {{change}} notiert',
};
