export const air = {
  nearestStation: 'Nächste Station',
  noConnection: 'Keine Verbindung',
  otherWays: 'Andere Wege',
  meterShows: 'Was dein Messgerät zeigt',
  pickTrack: 'Strecke wählen',
  atTrack: 'Strecke: {{name}}',
  earlier: 'Letzte Luft nehmen ({{age}})',
  relativeHint: '100% ist trockene Luft bei 15 °C und 1013,25 hPa. Nimm immer dasselbe Messgerät.',
  densityAltitudeHint: 'Einschließlich Feuchte. Nimm immer dasselbe Messgerät.',
  dewPointAbove: 'Der Taupunkt kann nicht über der Temperatur liegen.',
  pressure: {
    kindMissing: 'Wähle, welche Art von Luftdruck das ist.',
    kindHint: 'Vor Ort: ein Barometer an der Strecke. Meereshöhe: Wetterbericht oder Handy-App.',
    atTrack: 'In dieser Höhe sind das {{pressure}} an der Strecke.',
    unusual: 'Das sind {{pressure}} auf Meereshöhe, was ungewöhnlich ist. Prüfe Luftdruck und Höhe.',
    looksLike: {
      local: '{{pressure}} sieht nach einem Barometer an der Strecke aus, nicht nach Druck auf Meereshöhe.',
      seaLevel:
        '{{pressure}} sieht nach Druck auf Meereshöhe aus, nicht nach einem Barometer auf {{altitude}}.',
    },
    useAs: { local: 'Als Druck vor Ort nehmen', seaLevel: 'Als Druck auf Meereshöhe nehmen' },
    keepAs: { local: 'Es ist wirklich vor Ort', seaLevel: 'Es ist wirklich Meereshöhe' },
    outOfRange: 'Auf Meereshöhe sind das {{pressure}}. Erlaubt sind {{min}} bis {{max}}.',
  },
  metar: {
    paste: 'METAR einfügen',
    label: 'METAR',
    hint: 'Eine Flughafenmeldung, etwa LIPO 221450Z 15004KT 9999 29/13 Q1013',
    use: 'Meldung verwenden',
    lacks: {
      temperatureC: 'Die Meldung enthält keine Temperatur. Gib sie ein.',
      humidityPct: 'Die Meldung enthält keinen brauchbaren Taupunkt. Gib die Luftfeuchte ein.',
      pressureHpa: 'Die Meldung enthält keinen Druck auf Meereshöhe (QNH). Gib den Luftdruck ein.',
      altitudeM: 'Ein METAR enthält keine Höhe. Gib die Höhe der Strecke ein.',
    },
    refused: {
      tooLong: 'Dieser Text ist zu lang für ein METAR. Füge nur eine Meldung ein.',
      notAReport: 'Das ist kein METAR. Eine Meldung beginnt mit Station und Zeit, etwa LIPO 221450Z.',
      forecast: 'Das ist eine Vorhersage (TAF). Füge stattdessen das METAR ein.',
      severalReports: 'Hier steht mehr als eine Meldung. Füge nur die gewünschte ein.',
      noValues: 'Diese Meldung enthält weder Temperatur noch Luftdruck. Versuche eine andere Station.',
    },
  },
  import: {
    action: 'Messwerte importieren',
    busy: 'Import läuft…',
    done: 'Importierte Stationen: {{kept}}. Unbrauchbare oder doppelte Zeilen ausgelassen: {{dropped}}.',
    failed: 'Nichts wurde importiert',
    refused: {
      tooLarge: 'Die Datei ist größer als {{megabytes}} MB, gepackt oder entpackt.',
      tooManyRows: 'Die Datei hat mehr als {{rows}} Zeilen.',
      damaged: 'Die Datei ist unvollständig oder beschädigt. Lade sie erneut herunter.',
      notObservations:
        'Das ist keine Messwertdatei. Wähle metars.cache.csv.gz von der NOAA, so wie heruntergeladen.',
      noneUsable:
        'Keine Meldung in der Datei hat brauchbare Werte für Position, Höhe, Zeit, Temperatur, Feuchte und Druck.',
      unreadable: 'Die Datei ließ sich nicht öffnen. Speichere sie auf diesem Gerät und versuche es erneut.',
    },
  },
  values: {
    localPressure: 'Druck vor Ort',
    dryAirDensity: 'Trockenluftdichte',
    summary: '{{temperature}} · {{humidity}} · {{pressure}} vor Ort',
    densitySummary: '{{relative}} relative Luftdichte',
  },
  source: {
    manual: 'Eingegeben',
    meter: 'Vom Messgerät eingegeben',
    station: '{{name}}, {{distance}} entfernt',
    metar: 'METAR von {{name}}',
    withAge: '{{source}} · {{age}}',
  },
  caveatTag: { stale: 'alter Messwert', sample: 'Beispieldaten', distant: 'ferne Station' },
  caveat: {
    stale: 'Diese Luft war bei der Auswahl über {{hours}} Stunden alt.',
    sample: 'Diese Luft ist ein erfundenes Beispiel. Bedüse nicht danach.',
    distant: 'Diese Luft stammt von einer Station, die zu weit von der Strecke entfernt ist.',
  },
  sheet: {
    locating: 'Nächste Station wird gesucht…',
    use: 'Diese Luft nehmen',
    useAnyway: 'Trotzdem nehmen',
    typeInstead: 'Luft selbst eingeben',
    retry: 'Erneut versuchen',
    openSettings: 'Einstellungen öffnen',
    denied: {
      title: 'Standort nicht erlaubt',
      text: 'Dein Standort wird gebraucht, um eine Station zu finden, und verlässt dieses Gerät nie. Erlaube den Standort in den Einstellungen von Handy oder Browser oder gib die Luft selbst ein.',
    },
    unavailable: {
      title: 'Kein Standort gefunden',
      text: 'Prüfe, ob die Ortung eingeschaltet ist, und versuche es im Freien erneut, oder gib die Luft selbst ein.',
    },
    noData: {
      title: 'Keine Wetterdaten',
      text: 'Die Stationsdaten ließen sich nicht lesen. Importiere Messwerte oder gib die Luft selbst ein.',
    },
    caveat: {
      distant: {
        title: 'Keine Station in der Nähe',
        text: '{{name}} ist {{distance}} entfernt. Ab {{limit}} kann die Luft ganz anders sein.',
      },
      stale: {
        title: 'Alte Meldung',
        text: 'Gemeldet {{age}}. In {{hours}} Stunden kann sich die Luft um eine Düsengröße ändern.',
      },
      sample: {
        title: 'Beispieldaten',
        text: 'Diese Werte sind erfunden. Importiere Messwerte, um echte zu bekommen.',
      },
    },
    thisOneDistant: 'Ferne Station',
    station: '{{distance}} entfernt · Höhe {{elevation}}',
    reported: 'Gemeldet {{age}} ({{time}})',
    otherStation: '{{distance}} entfernt · {{age}}',
    otherStations: 'Andere Stationen',
    trackAltitude: 'Höhe der Strecke',
    altitudeFrom: {
      device: 'Handy: {{altitude}}',
      form: 'Eingabe: {{altitude}}',
      station: 'Station: {{altitude}}',
    },
    altitudeHint: {
      seaLevel:
        'Der Druck wird auf diese Höhe umgerechnet. Ein Handy kann um zig Meter danebenliegen, also korrigiere sie, wenn du es besser weißt.',
      local: 'Diese Station meldet ihren eigenen Druck vor Ort, der unverändert verwendet wird.',
    },
  },
};
