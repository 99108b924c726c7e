export const files = {
  elsewhere: '{{name}} lässt sich hier nicht lesen, aber an anderer Stelle der App.',
  backup: {
    title: 'Backup oder Wochenende',
    found: 'Das ist ein Backup oder eine Wochenend-Datei',
    open: 'Inhalt ansehen',
  },
  stations: {
    title: 'Wetterstationen',
    found: 'Das ist eine Datei mit Wetterstationen',
    open: 'Stationen importieren',
  },
  logger: { found: 'Das ist die Datei eines Loggers', open: 'Werte importieren' },
  meter: { found: 'Das ist das Log eines Messgeräts', open: 'Luft importieren' },
  logbook: { found: 'Das sieht nach einem Logbuch aus', open: 'Als Logbuch öffnen' },
};
