export const air = {
  nearestStation: 'Nächste Station',
  noConnection: 'Keine Verbindung',
  otherWays: 'Andere Wege',
  meterShows: 'Was dein Messgerät zeigt',
  pickTrack: 'Strecke wählen',
  earlier: 'Letzte Luft nehmen ({{age}})',
  pressure: {
    kindMissing: 'Wähle eines. In dieser Höhe ergeben sie verschiedene Düsen.',
    kindHint:
      'Apps, Wetterberichte und Flughäfen nennen den Druck auf Meereshöhe, ein Gerät an der Strecke den Druck vor Ort.',
    atTrack: 'In dieser Höhe sind das {{pressure}} an der Strecke.',
    unusual: 'Das sind {{pressure}} auf Meereshöhe, was ungewöhnlich ist. Prüfe Luftdruck und Höhe.',
    looksLike: {
      local:
        '{{pressure}} sieht nach einem Gerät auf {{altitude}} aus, nicht nach einer Wetter-App. Verwechselt ergibt das eine zu kleine Düse.',
      seaLevel: '{{pressure}} sieht nach einer Wetter-App aus, nicht nach einem Gerät auf {{altitude}}.',
    },
    useAs: {
      local: 'Er ist vom Gerät vor Ort',
      seaLevel: 'Er ist aus einer Wetter-App',
    },
    keepAs: {
      local: 'Er ist wirklich vom Gerät',
      seaLevel: 'Er ist wirklich aus einer Wetter-App',
    },
    outOfRange: 'Auf Meereshöhe sind das {{pressure}}. Erlaubt sind {{min}} bis {{max}}.',
    from: {
      seaLevel: 'Wetter-App',
      local: 'Gerät vor Ort',
    },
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
    named: 'Importierte Stationsnamen: {{named}}.',
  },
  values: {
    localPressure: 'Druck vor Ort',
    dryAirDensity: 'Trockenluftdichte',
    local: '{{value}} vor Ort',
    dewPointC: 'Taupunkt {{value}}',
    relativeAirDensityPct: '{{value}} relative Luftdichte',
    densityAltitudeM: '{{value}} Dichtehöhe',
  },
  source: {
    meter: 'Vom Messgerät',
    station: '{{name}}, {{distance}} entfernt',
    metar: 'METAR von {{name}}',
    typed: 'Eingegeben',
    density: 'Vom Messgerät eingegeben',
    someStation: 'Von einer Station',
  },
  caveatTag: {
    stale: 'alter Messwert',
    sample: 'Beispieldaten',
    distant: 'ferne Station',
  },
  caveat: {
    stale: 'Diese Luft war bei der Auswahl über {{hours}} Stunden alt.',
    sample: 'Diese Luft ist ein erfundenes Beispiel. Bedüse nicht danach.',
    distant: 'Diese Luft stammt von einer Station, die für die Strecke zu fern, zu hoch oder zu tief liegt.',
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
        text: 'Diese Werte sind erfunden. Bedüse nicht danach.',
      },
      height: {
        title: 'Station in anderer Höhe',
        text: 'Zwischen dir und {{name}} liegen {{height}} Höhe, die Temperatur kann dort also ganz anders sein.',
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
    none: {
      title: 'Keine Station in der Nähe',
      text: 'Die App hat noch keine echten Meldungen. Hole sie in zwei Schritten oder gib die Temperatur ein.',
    },
  },
  assume: 'Leere Felder schätzen',
  hint: {
    relativeAirDensityPct: '100% ist trockene Luft bei 15 °C und 1013,25 hPa. Nimm immer dasselbe Messgerät.',
    densityAltitudeM: 'Einschließlich Feuchte. Nimm immer dasselbe Messgerät.',
    assumed: 'Geschätzt: {{value}}',
    assumedPressure: 'Geschätzt: {{value}} auf Meereshöhe',
    kept: 'Von der letzten Messung ({{age}}): {{value}}',
  },
  short: {
    temperatureC: 'Temp.',
    humidityPct: 'Feuchte',
    dewPointC: 'Taupkt.',
    pressureHpa: 'Druck',
  },
  mark: {
    assumed: 'geschätzt',
    kept: 'von {{time}}',
    station: 'Station',
    meter: 'Sensor',
  },
  assumed: {
    humidityPct: 'Feuchte geschätzt',
    pressureHpa: 'Druck geschätzt',
    both: 'Feuchte und Druck geschätzt',
  },
  kept: {
    humidityPct: 'Feuchte von {{time}}',
    pressureHpa: 'Druck von {{time}}',
  },
  place: {
    altitudeOf: 'Höhe von {{name}}',
    recorded: 'Diese Luft wurde auf {{recorded}} erfasst, ihre Strecke ist aber {{place}}.',
  },
  where: {
    title: 'Wo bist du?',
    known:
      '{{name}} liegt auf {{elevation}}, als Ort ist {{place}} eingestellt. Die falsche Höhe ergibt die falsche Düse.',
    unknown:
      'Die App kennt die Höhe von {{name}} nicht. Als Ort ist {{place}} eingestellt: Bestätige oder ändere ihn.',
    sheet: 'Diese Höhen liegen weit auseinander, und die falsche ergibt die falsche Düse. Wähle deine.',
    first: 'Gib zuerst deine Höhe an.',
    nearStation: 'Bei {{name}}, {{elevation}}',
    atPlace: '{{place}} stimmt',
  },
  blocked: {
    missing: {
      temperatureC: 'Gib die Temperatur ein.',
      humidityPct: 'Gib die Luftfeuchte ein oder lass sie schätzen.',
      dewPointC: 'Gib den Taupunkt ein oder lass ihn schätzen.',
      pressureHpa: 'Gib den Luftdruck ein oder lass ihn schätzen.',
      altitudeM: 'Gib die Höhe ein.',
      relativeAirDensityPct: 'Gib die relative Luftdichte ein.',
      densityAltitudeM: 'Gib die Dichtehöhe ein.',
    },
    field: '{{label}}: {{reason}}',
    dewPointAboveTemperature: 'Der Taupunkt kann nicht über der Temperatur liegen.',
    pressureKindMissing: 'Ist der Druck aus einer Wetter-App oder von einem Gerät vor Ort?',
    stationElsewhere: 'Die Meldung stammt vielleicht aus einer anderen Höhe. Gib an, wo du bist.',
    pressureDoubt: {
      local: '{{pressure}} sieht nach einem Gerät vor Ort aus, nicht nach einer App. Gib an, was stimmt.',
      seaLevel: '{{pressure}} sieht nach einer App aus, nicht nach einem Gerät vor Ort. Gib an, was stimmt.',
      impossible: '{{pressure}} kann in dieser Höhe nicht stimmen. Prüfe beides.',
    },
  },
  real: {
    title: 'Heutige Meldungen holen',
    text: 'Die NOAA sammelt die letzte Meldung von über 4000 Flughäfen in einer kleinen Datei.',
    download: '1. Im Browser herunterladen',
    pick: '2. Geladene Datei wählen',
    names: 'Für Namen auch diese Datei laden und wählen',
  },
};
