export const start = {
  otherTab: 'Carb Tuner ist in einem anderen Tab offen',
  otherTabText: 'Deine Daten kann nur ein Tab zugleich nutzen. Schließe den anderen, dann übernimmt dieser.',
  noStorage: 'Speicher nicht verfügbar',
  noStorageText:
    'Nichts wurde geändert. Prüfe, ob das Gerät freien Speicher hat. Im Browser: Verlasse den privaten Modus, erlaube Websitedaten und nutze eine Adresse, die mit https beginnt oder auf diesem Computer liegt.',
  retry: 'Erneut versuchen',
};
