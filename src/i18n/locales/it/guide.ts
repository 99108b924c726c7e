export const guide = {
  group: {
    start: 'Per iniziare',
    setups: 'Setup',
    air: 'L’aria',
    raceDay: 'Giorno di gara',
    app: 'L’app e i tuoi dati',
  },
  noTopic: 'Questo argomento non esiste. La Guida, nella schermata iniziale, li elenca tutti.',
  symptoms: 'Guida ai sintomi',
  symptomsDetail: 'Da come gira a cosa cambiare',
  where: 'Dove va male?',
  how: 'Che cosa fa?',
  place: { low: 'In uscita dalle curve lente', mid: 'A gas parziale', high: 'In rettilineo' },
  symptom: {
    low: {
      lean: 'Ha un vuoto con un suono sordo, o resta alto di giri in rilascio',
      rich: 'Si imbratta o scoppietta, e una sgasata lo pulisce',
    },
    mid: {
      lean: 'Va a strappi, batte in testa o si siede',
      rich: 'Borbotta e fuma, e fatica a pulirsi',
    },
    high: {
      lean: 'Scoppietta, sferraglia o cala, e scalda',
      rich: 'Va a quattro tempi e non allunga',
    },
  },
  cause: {
    low: {
      lean: 'Circuito del minimo: probabilmente magro',
      rich: 'Circuito del minimo: probabilmente grasso',
    },
    mid: {
      lean: 'Circuito dello spillo: probabilmente magro',
      rich: 'Circuito dello spillo: probabilmente grasso',
    },
    high: { lean: 'Getto del massimo: probabilmente magro', rich: 'Getto del massimo: probabilmente grasso' },
  },
  cure: {
    low: {
      lean: 'Avvita la vite aria. Se non basta, monta un getto del minimo più grande. Non toccare il massimo.',
      rich: 'Svita la vite aria. Se non basta, monta un getto del minimo più piccolo. Non toccare il massimo.',
    },
    mid: {
      lean: 'Abbassa il fermo di una tacca per alzare lo spillo. Dall’ultima tacca, monta uno spillo più grasso. Anche qui una carburazione magra può far grippare.',
      rich: 'Alza il fermo di una tacca per abbassare lo spillo. Dalla tacca più alta, monta uno spillo più magro.',
    },
    high: {
      lean: 'Fermati prima che grippi. Monta un getto del massimo più grande e leggi la candela prima di rientrare.',
      rich: 'Monta il getto del massimo subito più piccolo, un passo alla volta, e leggi ogni volta la candela.',
    },
  },
  notJetting: 'Cause diverse dalla carburazione',
  otherCauses: {
    low: {
      lean: 'Un’infiltrazione d’aria dal collettore o da un paraolio dell’albero, un getto del minimo otturato o lamelle scheggiate.',
      rich: 'Valvola di scarico bloccata o regolata male. Guida: aprire il gas troppo in fretta a bassi giri, o tenerlo puntato in frenata. Una valvola del galleggiante che perde.',
    },
    mid: {
      lean: 'Un’infiltrazione d’aria, livello basso in vaschetta o valvola di scarico che apre troppo presto.',
      rich: 'Spillo o polverizzatore usurati, livello alto in vaschetta o valvola di scarico che apre tardi.',
    },
    high: {
      lean: 'Poca benzina per colpa di pompa, filtro o sfiato del serbatoio. Un’infiltrazione d’aria, airbox allentato o raffreddamento scarso.',
      rich: 'Filtro aria sporco o bagnato, candela imbrattata, batteria debole, motore freddo o valvola di scarico bloccata chiusa.',
    },
  },
  quietEvo:
    'Un Evo magro può non scoppiettare. Può solo perdere allungo o scaldare, quindi guarda la candela prima di smagrire.',
  everyJet:
    'Se perde colpi allo stesso modo con ogni getto, non è la carburazione. Controlla accensione, valvola di scarico e alimentazione.',
  which: 'Qual è?',
  tryOn: 'Prima prova su {{name}}',
  unknownParts: 'Il passo parte da ciò che monta il carburatore, che non è noto.',
  noStep:
    'Questo pezzo non ha un altro passo in quel verso, o nella scatola non c’è un getto abbastanza vicino.',
  judgedIn: 'Verificato nell’aria di oggi: {{air}}.',
  judgedWithoutAir: 'Non verificato nell’aria di oggi. Prima inserisci la temperatura in Oggi.',
  logLean: 'Prima registra il {{jet}} come magro',
  noted: '{{name}}: {{change}} annotato',
};
