export const example = {
  load: 'Beispielwochenende ansehen',
  banner: 'Erfundenes Beispiel. Nicht danach bedüsen.',
  leave: 'Schließen',
  track: 'Beispielstrecke',
  practice: '{{kart}}, Training',
  morning: 'Kalter Morgen',
  rain: 'Regenlauf',
  note: 'Vier Größen mehr für den Regen. Aus der Kehre zu fett.',
  slicks: 'Slicks',
  wets: 'Regenreifen',
  keepTitle: 'Eigene Einträge behalten?',
  keepText:
    'Sie können in deine eigenen Daten übernommen werden, ohne Nachweise, Luft, Einbauten und Läufe des Beispiels.',
  keep: 'Behalten',
  discard: 'Verwerfen',
  ownRuns: 'Läufe: {{runs}}',
  ownChoices: 'Deine Teile, Regeln und Einstellungen',
};
