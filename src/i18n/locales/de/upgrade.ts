export const upgrade = {
  busy: 'Deine Daten werden aktualisiert',
  busyText: 'Das geschieht nur einmal. Bei einem Abbruch geht nichts verloren.',
  moved: 'Diese Version der App gibt andere Antworten für:',
  seen: 'OK',
};
