export const home = {
  'new': 'Nuovo setup',
  empty: 'Ancora nessun setup',
  whyReference:
    'Parti da un setup che sai che andava bene: come riferimento, permette all’app di portare la tua carburazione in qualsiasi aria.',
  create: 'Crea un setup',
  quickJet: 'Solo un getto di partenza',
  noReference:
    'Ancora nessun riferimento. Apri il menu di un setup che andava bene e impostalo come riferimento: i consigli partiranno da lì.',
  search: 'Cerca setup',
  filter: 'Filtra',
  all: 'Tutti',
  noMatch: 'Nessun setup corrisponde',
  showAll: 'Mostra tutti i setup',
  hidden: 'Nascosto nel grafico',
  someDrawn: 'Sono tracciate {{lines}} linee. Filtra o nascondi dei setup per vederne altri.',
  nothingDrawn: 'Niente da tracciare: questi setup sono nascosti o filtrati.',
  caveat: {
    stale: 'Bollettino meteo vecchio',
    sample: 'Meteo di esempio',
    distant: 'Stazione lontana',
    assumed: 'Aria in parte presunta',
  },
  failed: 'Impossibile leggere i tuoi setup',
  retry: 'Riprova',
};
