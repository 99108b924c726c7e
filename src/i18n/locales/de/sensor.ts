export const sensor = {
  title: 'Luftsensor',
  add: 'Bluetooth-Sensor',
  pitch: 'Luft ohne Tippen',
  pitchDetail:
    'Wähle deinen Sensor einmal, und Heute öffnet mit der Luft in der Box. Es geht ein RuuviTag oder jeder Bluetooth-Sensor mit dem Dienst Environmental Sensing.',
  find: 'Sensor suchen',
  searching: 'Suche läuft…',
  whichIsYours:
    'Tippe auf deinen. Sind es mehrere, halte ihn ans Handy und hauche ihn an: Sein Signal ist stark, und die Feuchte springt.',
  strong: 'Starkes Signal',
  weak: 'Schwaches Signal',
  yours: 'Dein Sensor',
  forget: 'Diesen Sensor vergessen',
  hang: {
    title: 'Wohin damit',
    where: 'In den Schatten an der offenen Seite des Zelts, auf Brusthöhe.',
    why: 'In der Sonne, im Transporter oder am Motor misst er zu warm, und warme Luft ergibt eine magere Düse.',
  },
  state: {
    listening: 'Warte…',
    silent: 'Kein Signal',
    overridden: 'Nicht genutzt',
    held: 'Angehalten',
    live: 'Live',
    steady: 'Live, konstant',
    trend: '{{change}} in {{minutes}} min',
  },
  connect: 'Sensor verbinden',
  askAgain: 'Noch einmal',
  openSettings: 'Einstellungen',
  cause: {
    off: 'Bluetooth ist aus',
    denied: 'Die App darf Bluetooth nicht nutzen',
    outOfRange: 'Der Sensor ist außer Reichweite',
    unsupported: 'Hier gibt es kein Bluetooth',
  },
  remedy: {
    phone: {
      off: 'Schalte es ein. Die App empfängt dann von selbst wieder.',
      denied:
        'Erlaube es in den Einstellungen der App. Bei Android heißt es Geräte in der Nähe, bis Version 11 Standort.',
      outOfRange: 'Geh näher heran oder prüfe die Batterie. Bis Android 11 muss auch der Standort an sein.',
      unsupported: 'Dieses Handy hat kein Bluetooth Low Energy. Gib die Luft ein.',
    },
    browser: {
      off: 'Schalte es in den Einstellungen des Geräts ein.',
      denied: 'Erlaube Bluetooth in den Einstellungen des Browsers für diese Seite.',
      outOfRange: 'Geh näher heran, prüfe die Batterie und schließe andere Apps, die mit ihm verbunden sind.',
      unsupported:
        'Nimm Chrome oder Edge unter Android, Windows, macOS oder ChromeOS, mit einer https-Adresse, oder die Handy-App. Safari und Firefox haben kein Bluetooth, Chrome auf dem iPhone auch nicht.',
    },
  },
  noTemperature: 'Der Sensor liefert keine brauchbare Temperatur. Gib die Luft ein.',
  override: {
    reading: 'Deine Eingabe gilt statt {{temperature}} vom Sensor',
    figure: 'Ein getippter Wert gilt statt des Sensors',
    needsAltitude: 'Ein getippter Druck braucht die Höhe',
  },
  handBack: 'Sensor nutzen',
  rise: {
    title: 'Liegt der Sensor in der Sonne oder im Transporter?',
    text: 'Er ist auf {{to}} gesprungen, das ergäbe eine magerere Düse. Die Antworten bleiben bei {{from}}.',
    confirm: 'Es sind wirklich {{to}}',
  },
  fall: {
    title: 'Bist du jetzt an einem höheren Ort?',
    text: 'Der Druck ist auf {{to}} gefallen, das ergäbe eine magerere Düse. Die Antworten bleiben bei {{from}}.',
    confirm: 'Es sind wirklich {{to}}',
  },
  where: 'Wo bist du?',
  misfit: 'Die {{pressure}} des Sensors passen nicht zu {{place}}. Die Antworten folgen dem Sensor.',
} as const;

export const meter = {
  title: 'Kestrel-Log',
  import: 'Kestrel-Log importieren',
  pitch:
    'Exportiere das Log als CSV aus der Kestrel-App. Es füllt die Luft eines Tages und gibt sie Läufen, die keine haben.',
  whichDate: 'Welches Datum ist das?',
  whichDay: 'Tage in diesem Log',
  where: 'Sag, wo das Messgerät an diesem Tag war.',
  adds: 'Neue Messwerte, einer je zehn Minuten: {{number}}',
  moves: 'Messwerte, die von einem anderen Ort hierher wechseln: {{number}}',
  givesAir: 'Läufe, die Luft bekommen: {{number}}',
  nothingNew: 'Dieser Tag ist schon importiert.',
  leftOut: 'Ausgelassene Messwerte: {{some}} von {{all}}',
  misfit: 'Ihr Druck passt nicht zu {{place}}. Wähle eine andere Strecke oder korrigiere die Höhe.',
  noPressure: 'Ihnen fehlt der Ortsdruck. Wähle eine Strecke mit Höhe.',
  unusual: '{{pressure}} ist ungewöhnlich für {{place}}. War das Messgerät dort?',
  skipped: 'Zeilen der Datei ohne brauchbare Zeit oder Temperatur: {{number}}',
  asTodaysAir: 'Letzten Messwert als heutige Luft nehmen',
  endsHot: 'Es endet mit einem Sprung. Ein Messgerät in der Sonne oder in der Hand ergibt eine magere Düse.',
  confirm: 'Diesen Tag importieren',
  imported: 'Luft vom {{day}} importiert',
  refused: 'Diese Datei lässt sich nicht importieren',
  refusal: {
    unreadable: 'Sie ließ sich nicht öffnen. Speichere sie auf diesem Gerät und wähle sie erneut.',
    tooLarge: 'Sie ist größer als {{megabytes}} MB. Exportiere weniger Tage.',
    tooManyReadings: 'Sie hat mehr als {{most}} Messwerte. Exportiere weniger Tage.',
    empty: 'Sie ist leer.',
    foreign:
      'Sie ist kein CSV-Log eines Kestrel. Exportiere eines aus der Kestrel-App und entpacke es, falls es als Zip kommt.',
    cut: 'Sie bricht mitten in einer Zeile ab. Exportiere sie erneut.',
    brokenRow: 'Zeile {{line}} ist beschädigt. Exportiere die Datei erneut.',
    noReadings: 'Sie enthält keinen Messwert mit Zeit und Temperatur.',
    noUnit:
      'Die Spalte „{{column}}“ nennt keine Einheit. Exportiere die Datei erneut, mit der Zeile der Einheiten.',
  },
} as const;
