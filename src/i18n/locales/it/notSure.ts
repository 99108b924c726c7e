export const notSure = {
  title: 'Hai dubbi?',
  question: {
    straight: 'A tutto gas in rettilineo, cosa faceva?',
    corners: 'E in uscita dalle curve lente?',
    plug: 'Di che colore è la punta della candela?',
    otherJets: 'Lo fa sia con getti più grandi sia con più piccoli?',
    heat: 'Un Evo magro può non scoppiettare. Come andava a fine turno?',
  },
  reply: {
    clean: 'Spingeva pulito fino in fondo',
    pops: 'Scoppiettava o batteva in testa',
    fades: 'Si sedeva o scaldava',
    burbles: 'Borbottava e non allungava',
    stumbles: 'Perdeva colpi, non so dire come',
    picksUp: 'Riprendeva pulito',
    bogs: 'Aveva un vuoto con un suono sordo',
    hangs: 'Si imbrattava finché una sgasata lo puliva',
    white: 'Bianca o grigio chiaro',
    brown: 'Nocciola o marrone',
    black: 'Nera o bagnata',
    unread: 'Non l’ho guardata',
    same: 'Sì, uguale con ogni getto',
    differs: 'No, cambia con il getto',
    untried: 'Non li ho provati entrambi',
    steady: 'Forte come all’inizio',
    suffers: 'Meno allungo, o più caldo del solito',
    unnoticed: 'Non saprei',
  },
  outcome: {
    lean: 'Considerala magra',
    right: 'Era giusta',
    rich: 'Era grassa',
    notJetting: 'Non è la carburazione',
  },
  finding: {
    whitePlug:
      'Una candela bianca conta più di ogni altro segno. Monta un getto più grande prima di ripartire. Se resta bianca, cerca un’infiltrazione d’aria.',
    pops: 'Un motore che scoppietta o batte in testa a tutto gas può grippare. Monta un getto più grande prima di ripartire. Se nessun getto risolve, controlla l’alimentazione e cerca un’infiltrazione d’aria.',
    fades:
      'Un calo o il calore possono essere l’unico avviso di un motore magro. Monta un getto più grande prima di ripartire, e controlla raffreddamento e alimentazione.',
    bogs: 'Un suono sordo indica poca benzina, quindi è più sicuro ingrassare. Avvita anche la vite aria di mezzo giro e cerca un’infiltrazione d’aria.',
    stumbles:
      'Può perdere colpi sia magro sia grasso, ma solo magro si rompe. Prova prima un getto più grande. Se peggiora, era grasso.',
    quietEvo:
      'Può darsi che sia giusta, ma un Evo magro può suonare pulito, quindi questa è l’ipotesi prudente. Uno sguardo alla candela toglie il dubbio.',
    burbles:
      'Se borbotta a tutto gas ha troppa benzina. Costa velocità, non il motore. Scendi di un getto alla volta e guarda ogni volta la candela.',
    blackPlug:
      'La candela è nera e nulla indica che sia magra. Anche un rientro lento la scurisce, quindi scendi di un solo getto alla volta.',
    clean: 'Spingeva pulito ovunque, e nulla indica che sia magra o grassa.',
    everyJet:
      'Se perde colpi con ogni getto, la causa è un’altra. Controlla candela e pipetta, batteria e cablaggio, valvola di scarico, pompa e filtro benzina. Escludi un’infiltrazione d’aria prima di ripartire.',
    lowCircuit:
      'Non toccare il getto del massimo. Apri il gas più dolcemente, non puntarlo in frenata e controlla la valvola di scarico. Poi prova a svitare la vite aria di mezzo giro.',
  },
  use: 'Scegli «{{verdict}}»',
  noVerdict: 'Chiudi senza giudizio',
};
