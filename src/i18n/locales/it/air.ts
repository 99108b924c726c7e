export const air = {
  nearestStation: 'Stazione più vicina',
  noConnection: 'Nessuna connessione',
  otherWays: 'Altri modi',
  meterShows: 'Cosa mostra il tuo strumento',
  pickTrack: 'Scegli una pista',
  atTrack: 'Pista: {{name}}',
  earlier: 'Usa l’ultima aria ({{age}})',
  relativeHint: '100% è aria secca a 15 °C e 1013,25 hPa. Usa sempre lo stesso strumento.',
  densityAltitudeHint: 'Umidità compresa. Usa sempre lo stesso strumento.',
  dewPointAbove: 'Il punto di rugiada non può superare la temperatura.',
  pressure: {
    kindMissing: 'Scegli di che tipo è questa pressione.',
    kindHint: 'Locale è un barometro in pista. Livello del mare è una previsione o un’app del telefono.',
    atTrack: 'A questa quota sono {{pressure}} in pista.',
    unusual: 'Sono {{pressure}} al livello del mare, un valore insolito. Controlla pressione e altitudine.',
    looksLike: {
      local: '{{pressure}} sembra un barometro in pista, non una pressione al livello del mare.',
      seaLevel:
        '{{pressure}} sembra una pressione al livello del mare, non ciò che segna un barometro a {{altitude}}.',
    },
    useAs: { local: 'Usala come pressione locale', seaLevel: 'Usala come livello del mare' },
    keepAs: { local: 'È davvero locale', seaLevel: 'È davvero al livello del mare' },
    outOfRange: 'Al livello del mare sono {{pressure}}. Deve essere tra {{min}} e {{max}}.',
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
  },
  values: {
    localPressure: 'Pressione locale',
    dryAirDensity: 'Densità dell’aria secca',
    summary: '{{temperature}} · {{humidity}} · {{pressure}} locale',
    densitySummary: '{{relative}} di densità relativa',
  },
  source: {
    manual: 'Inserita a mano',
    meter: 'Inserita da uno strumento',
    station: '{{name}}, a {{distance}}',
    metar: 'METAR di {{name}}',
    withAge: '{{source}} · {{age}}',
  },
  caveatTag: { stale: 'lettura vecchia', sample: 'dati di esempio', distant: 'stazione lontana' },
  caveat: {
    stale: 'Quest’aria aveva più di {{hours}} ore quando è stata scelta.',
    sample: 'Quest’aria è un esempio inventato. Non usarla per carburare.',
    distant: 'Quest’aria viene da una stazione troppo lontana per valere in pista.',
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
        text: 'Questi valori sono inventati. Importa le osservazioni per averne di reali.',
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
  },
};
