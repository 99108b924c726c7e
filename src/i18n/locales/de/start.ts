export const start = {
  otherTab: 'Carb Tuner ist in einem anderen Tab offen',
  otherTabText: 'Deine Daten kann nur ein Tab zugleich nutzen. Schließe den anderen, dann übernimmt dieser.',
  noStorage: 'Speicher nicht verfügbar',
  noStorageText:
    'Nichts wurde geändert. Prüfe, ob das Gerät freien Speicher hat. Im Browser: Verlasse den privaten Modus, erlaube Websitedaten und nutze eine Adresse, die mit https beginnt oder auf diesem Computer liegt.',
  full: 'Der Speicher dieses Geräts ist voll',
  fullText: 'Es wurde nichts geändert. Schaffe etwas Platz und versuche es erneut.',
  missing: 'Zum Fortfahren neu laden',
  missingText:
    'Ein Teil der App ließ sich nicht laden, vermutlich weil eine neue Version ihn ersetzt hat. Lade neu, solange du eine Verbindung hast. Alles Gespeicherte ist sicher.',
  reload: 'Neu laden',
  retry: 'Erneut versuchen',
};
