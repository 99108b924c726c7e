export const air = {
  nearestStation: 'Stazione più vicina',
  noConnection: 'Nessuna connessione',
  otherWays: 'Altri modi',
  meterShows: 'Cosa mostra il tuo strumento',
  pickTrack: 'Scegli una pista',
  earlier: 'Usa l’ultima aria ({{age}})',
  pressure: {
    kindMissing: 'Scegline una. A questa quota danno getti diversi.',
    kindHint:
      'App, previsioni e aeroporti danno la pressione al livello del mare. Un barometro in pista dà quella locale.',
    atTrack: 'A questa quota sono {{pressure}} in pista.',
    unusual: 'Sono {{pressure}} al livello del mare, un valore insolito. Controlla pressione e altitudine.',
    looksLike: {
      local:
        '{{pressure}} sembra di un barometro a {{altitude}}, non di un’app meteo. Confonderli dà un getto troppo piccolo.',
      seaLevel: '{{pressure}} sembra di un’app meteo, non ciò che segna un barometro a {{altitude}}.',
    },
    useAs: {
      local: 'È di un barometro qui',
      seaLevel: 'È di un’app meteo',
    },
    keepAs: {
      local: 'È davvero di un barometro',
      seaLevel: 'È davvero di un’app meteo',
    },
    outOfRange: 'Al livello del mare sono {{pressure}}. Deve essere tra {{min}} e {{max}}.',
    from: {
      seaLevel: 'App meteo',
      local: 'Misurata qui',
    },
  },
  metar: {
    paste: 'Incolla un METAR',
    label: 'METAR',
    hint: 'Un bollettino aeroportuale, come LIPO 221450Z 15004KT 9999 29/13 Q1013',
    use: 'Usa questo bollettino',
    lacks: {
      temperatureC: 'Il bollettino non ha la temperatura. Inseriscila.',
      humidityPct: 'Il bollettino non ha un punto di rugiada valido. Inserisci l’umidità.',
      pressureHpa: 'Il bollettino non ha la pressione al livello del mare (QNH). Inserisci la pressione.',
      altitudeM: 'Un METAR non ha l’altitudine. Inserisci quella della pista.',
    },
    refused: {
      tooLong: 'Questo testo è troppo lungo per un METAR. Incolla un solo bollettino.',
      notAReport: 'Questo non è un METAR. Un bollettino inizia con stazione e ora, come LIPO 221450Z.',
      forecast: 'Questa è una previsione (TAF). Incolla invece il METAR.',
      severalReports: 'Qui c’è più di un bollettino. Incolla solo quello che vuoi.',
      noValues: 'Questo bollettino non ha né temperatura né pressione. Prova un’altra stazione.',
    },
  },
  import: {
    action: 'Importa osservazioni',
    busy: 'Importazione…',
    done: 'Stazioni importate: {{kept}}. Righe escluse perché inutilizzabili o ripetute: {{dropped}}.',
    failed: 'Non è stato importato nulla',
    refused: {
      tooLarge: 'Il file supera {{megabytes}} MB, compresso o no.',
      tooManyRows: 'Il file ha più di {{rows}} righe.',
      damaged: 'Il file è incompleto o danneggiato. Scaricalo di nuovo.',
      notObservations:
        'Questo non è un file di osservazioni. Scegli metars.cache.csv.gz della NOAA, così come è stato scaricato.',
      noneUsable:
        'Nessun bollettino del file ha posizione, quota, ora, temperatura, umidità e pressione utilizzabili.',
      unreadable: 'Impossibile aprire il file. Salvalo su questo dispositivo e riprova.',
    },
    named: 'Nomi di stazioni importati: {{named}}.',
  },
  values: {
    localPressure: 'Pressione locale',
    dryAirDensity: 'Densità dell’aria secca',
    local: '{{value}} locale',
    dewPointC: 'punto di rugiada {{value}}',
    relativeAirDensityPct: '{{value}} di densità relativa',
    densityAltitudeM: '{{value}} di altitudine di densità',
  },
  source: {
    meter: 'Da uno strumento',
    station: '{{name}}, a {{distance}}',
    metar: 'METAR di {{name}}',
    typed: 'Inserita a mano',
    density: 'Inserita da uno strumento',
    someStation: 'Da una stazione',
  },
  caveatTag: {
    stale: 'lettura vecchia',
    sample: 'dati di esempio',
    distant: 'stazione lontana',
  },
  caveat: {
    stale: 'Quest’aria aveva più di {{hours}} ore quando è stata scelta.',
    sample: 'Quest’aria è un esempio inventato. Non usarla per carburare.',
    distant: 'Quest’aria viene da una stazione troppo lontana, alta o bassa per valere in pista.',
  },
  sheet: {
    locating: 'Ricerca della stazione più vicina…',
    use: 'Usa quest’aria',
    useAnyway: 'Usala comunque',
    typeInstead: 'Inserisci l’aria a mano',
    retry: 'Riprova',
    openSettings: 'Apri le impostazioni',
    denied: {
      title: 'Posizione non consentita',
      text: 'La tua posizione serve a trovare una stazione e non lascia mai questo dispositivo. Consentila nelle impostazioni del telefono o del browser, oppure inserisci l’aria a mano.',
    },
    unavailable: {
      title: 'Posizione non trovata',
      text: 'Controlla che la localizzazione sia attiva, esci all’aperto e riprova, oppure inserisci l’aria a mano.',
    },
    noData: {
      title: 'Dati meteo non disponibili',
      text: 'Impossibile leggere i dati delle stazioni. Importa le osservazioni o inserisci l’aria a mano.',
    },
    caveat: {
      distant: {
        title: 'Nessuna stazione vicina',
        text: '{{name}} è a {{distance}}. Oltre {{limit}} l’aria può essere molto diversa.',
      },
      stale: {
        title: 'Bollettino vecchio',
        text: 'Emesso {{age}}. In {{hours}} ore l’aria può cambiare di una misura di getto.',
      },
      sample: {
        title: 'Dati di esempio',
        text: 'Questi valori sono inventati. Non usarli per carburare.',
      },
      height: {
        title: 'Stazione a un’altra quota',
        text: 'Tra te e {{name}} ci sono {{height}} di dislivello: la sua temperatura può essere molto diversa dalla tua.',
      },
    },
    thisOneDistant: 'Stazione lontana',
    station: 'a {{distance}} · quota {{elevation}}',
    reported: 'Emesso {{age}} ({{time}})',
    otherStation: 'a {{distance}} · {{age}}',
    otherStations: 'Altre stazioni',
    trackAltitude: 'Altitudine della pista',
    altitudeFrom: {
      device: 'Telefono: {{altitude}}',
      form: 'Inserita: {{altitude}}',
      station: 'Stazione: {{altitude}}',
    },
    altitudeHint: {
      seaLevel:
        'La pressione viene riportata a questa quota. Un telefono può sbagliare di decine di metri: correggila se la conosci meglio.',
      local: 'Questa stazione dà la propria pressione locale, che viene usata così com’è.',
    },
    none: {
      title: 'Nessuna stazione vicina',
      text: 'L’app non ha ancora bollettini reali. Ottienili in due passi o inserisci la temperatura.',
    },
  },
  assume: 'Stima ciò che ho lasciato vuoto',
  hint: {
    relativeAirDensityPct: '100% è aria secca a 15 °C e 1013,25 hPa. Usa sempre lo stesso strumento.',
    densityAltitudeM: 'Umidità compresa. Usa sempre lo stesso strumento.',
    assumed: 'Stima: {{value}}',
    assumedPressure: 'Stima: {{value}} al livello del mare',
    kept: 'Dall’ultima lettura ({{age}}): {{value}}',
  },
  short: {
    temperatureC: 'Temp.',
    humidityPct: 'Umidità',
    dewPointC: 'Rugiada',
    pressureHpa: 'Press.',
  },
  mark: {
    assumed: 'stimata',
    kept: 'ore {{time}}',
    station: 'stazione',
    meter: 'sensore',
  },
  assumed: {
    humidityPct: 'umidità stimata',
    pressureHpa: 'pressione stimata',
    both: 'umidità e pressione stimate',
  },
  kept: {
    humidityPct: 'umidità delle {{time}}',
    pressureHpa: 'pressione delle {{time}}',
  },
  place: {
    altitudeOf: 'Altitudine di {{name}}',
    recorded: 'Quest’aria è stata registrata a {{recorded}}, ma la sua pista è {{place}}.',
  },
  where: {
    title: 'Dove sei?',
    known:
      '{{name}} è a {{elevation}} e il tuo luogo è {{place}}. Con la quota sbagliata il getto è sbagliato.',
    unknown: 'L’app non conosce la quota di {{name}}. Il tuo luogo è {{place}}: confermalo o cambialo.',
    sheet: 'Queste quote sono molto diverse, e quella sbagliata dà il getto sbagliato. Scegli la tua.',
    first: 'Indica prima la tua quota.',
    nearStation: 'Vicino a {{name}}, {{elevation}}',
    atPlace: '{{place}} è giusto',
  },
  blocked: {
    missing: {
      temperatureC: 'Inserisci la temperatura.',
      humidityPct: 'Inserisci l’umidità o falla stimare.',
      dewPointC: 'Inserisci il punto di rugiada o fallo stimare.',
      pressureHpa: 'Inserisci la pressione o falla stimare.',
      altitudeM: 'Inserisci l’altitudine.',
      relativeAirDensityPct: 'Inserisci la densità relativa dell’aria.',
      densityAltitudeM: 'Inserisci l’altitudine di densità.',
    },
    field: '{{label}}: {{reason}}',
    dewPointAboveTemperature: 'Il punto di rugiada non può superare la temperatura.',
    pressureKindMissing: 'La pressione è di un’app meteo o di un barometro qui?',
    stationElsewhere: 'Il bollettino potrebbe essere di un’altra quota. Indica dove sei.',
    pressureDoubt: {
      local: '{{pressure}} sembra di un barometro qui, non di un’app. Indica quale.',
      seaLevel: '{{pressure}} sembra di un’app, non di un barometro qui. Indica quale.',
      impossible: '{{pressure}} non è possibile a questa quota. Controlla entrambe.',
    },
  },
  real: {
    title: 'Scarica i bollettini di oggi',
    text: 'La NOAA raccoglie l’ultimo bollettino di oltre 4000 aeroporti in un piccolo file.',
    download: '1. Scaricalo nel browser',
    pick: '2. Scegli il file scaricato',
    names: 'Per i nomi, scarica e scegli anche questo file',
  },
};
