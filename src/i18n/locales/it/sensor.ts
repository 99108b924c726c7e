export const sensor = {
  title: 'Sensore dell’aria',
  add: 'Sensore Bluetooth',
  pitch: 'L’aria, senza scrivere',
  pitchDetail:
    'Scegli il sensore una volta e Oggi si apre con l’aria del box. Può essere un RuuviTag o un sensore Bluetooth con il servizio Environmental Sensing.',
  find: 'Cerca un sensore',
  searching: 'Ricerca…',
  whichIsYours:
    'Tocca il tuo. Se sono più di uno, avvicinalo al telefono e alitaci sopra: il segnale è forte e l’umidità sale.',
  strong: 'Segnale forte',
  weak: 'Segnale debole',
  yours: 'Il tuo sensore',
  forget: 'Dimentica questo sensore',
  hang: {
    title: 'Dove appenderlo',
    where: 'All’ombra, sul lato aperto della tenda, all’altezza del petto.',
    why: 'Al sole, nel furgone o vicino a un motore segna troppo, e l’aria calda dà un getto magro.',
  },
  state: {
    listening: 'In ascolto…',
    silent: 'Nessun segnale',
    overridden: 'Non in uso',
    held: 'In attesa',
    live: 'In diretta',
    steady: 'Stabile',
    trend: '{{change}} in {{minutes}} min',
  },
  connect: 'Collega il sensore',
  askAgain: 'Riprova',
  openSettings: 'Apri Impostazioni',
  cause: {
    off: 'Il Bluetooth è spento',
    denied: 'L’app non può usare il Bluetooth',
    outOfRange: 'Il sensore è fuori portata',
    unsupported: 'Qui manca il Bluetooth',
  },
  remedy: {
    phone: {
      off: 'Accendilo. L’app torna in ascolto da sola.',
      denied:
        'Consentilo nelle impostazioni dell’app. Su Android si chiama Dispositivi nelle vicinanze o, fino alla versione 11, Posizione.',
      outOfRange: 'Avvicinati o controlla la batteria. Fino ad Android 11 serve anche la Posizione attiva.',
      unsupported: 'Questo telefono non ha il Bluetooth Low Energy. Inserisci l’aria.',
    },
    browser: {
      off: 'Accendilo nelle impostazioni del dispositivo.',
      denied: 'Consenti il Bluetooth nelle impostazioni del browser per questo sito.',
      outOfRange: 'Avvicinati, controlla la batteria e chiudi le altre app collegate al sensore.',
      unsupported:
        'Usa Chrome o Edge su Android, Windows, macOS o ChromeOS, con un indirizzo https, oppure l’app per telefono. Safari e Firefox non hanno il Bluetooth, e nemmeno Chrome su iPhone.',
    },
  },
  noTemperature: 'Il sensore non dà una temperatura valida. Inserisci l’aria.',
  override: {
    reading: 'La tua aria sostituisce i {{temperature}} del sensore',
    figure: 'Un valore inserito sostituisce quello del sensore',
    needsAltitude: 'Una pressione inserita richiede l’altitudine',
  },
  handBack: 'Usa il sensore',
  rise: {
    title: 'Il sensore è al sole o nel furgone?',
    text: 'È balzato a {{to}}, il che darebbe un getto più magro. Le risposte restano a {{from}}.',
    confirm: 'Ci sono davvero {{to}}',
  },
  fall: {
    title: 'Ora sei più in quota?',
    text: 'La pressione è scesa a {{to}}, il che darebbe un getto più magro. Le risposte restano a {{from}}.',
    confirm: 'Ci sono davvero {{to}}',
  },
  where: 'Dove sei?',
  misfit: 'I {{pressure}} del sensore non tornano con {{place}}. Le risposte seguono il sensore.',
} as const;

export const meter = {
  title: 'Registro Kestrel',
  import: 'Importa un registro Kestrel',
  pitch:
    'Esporta il registro in CSV dall’app Kestrel. Completa l’aria di una giornata e dà l’aria ai turni che non ce l’hanno.',
  whichDate: 'Che data è questa?',
  whichDay: 'Giorni del registro',
  where: 'Indica dov’era lo strumento quel giorno.',
  adds: 'Letture da aggiungere, una ogni dieci minuti: {{number}}',
  moves: 'Letture spostate qui da un altro luogo: {{number}}',
  givesAir: 'Turni che ricevono l’aria: {{number}}',
  nothingNew: 'Questo giorno è già stato importato.',
  leftOut: 'Letture escluse: {{some}} su {{all}}',
  misfit: 'La loro pressione non torna con {{place}}. Scegli un’altra pista o correggine l’altitudine.',
  noPressure: 'Non hanno la pressione locale. Scegli una pista che abbia l’altitudine.',
  unusual: '{{pressure}} è insolito per {{place}}. Lo strumento era lì?',
  skipped: 'Righe del file senza ora o temperatura valida: {{number}}',
  asTodaysAir: 'Usa l’ultima lettura come aria di oggi',
  endsHot: 'Finisce con un balzo. Uno strumento al sole o in mano dà un getto magro.',
  confirm: 'Importa questo giorno',
  imported: 'Aria del {{day}} importata',
  refused: 'Questo file non si può importare',
  refusal: {
    unreadable: 'Non si apre. Salvalo su questo dispositivo e sceglilo di nuovo.',
    tooLarge: 'Supera i {{megabytes}} MB. Esporta meno giorni.',
    tooManyReadings: 'Ha più di {{most}} letture. Esporta meno giorni.',
    empty: 'È vuoto.',
    foreign:
      'Non è un registro CSV di un Kestrel. Esportane uno dall’app Kestrel ed estrailo se arriva in uno zip.',
    cut: 'Si interrompe a metà di una riga. Esportalo di nuovo.',
    brokenRow: 'La riga {{line}} è danneggiata. Esportalo di nuovo.',
    noReadings: 'Non ha letture con ora e temperatura.',
    noUnit: 'La colonna «{{column}}» non indica l’unità. Esportalo di nuovo con la riga delle unità.',
  },
} as const;
