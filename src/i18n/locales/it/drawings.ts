export const drawings = {
  open: 'Disegno: {{subject}}',
  stamp: {
    title: 'Che carburatore è?',
    picture: 'Il carburatore di lato, con la sigla sul corpo ingrandita',
    model: {
      name: 'Il modello',
      text: 'Cerca «VHSB\u00a034» sul fianco del corpo.',
    },
    letters: {
      name: 'Due lettere stampigliate vicino',
      text: 'XS è il carburatore Evo. QD o QS è quello vecchio, che vuole getti molto più grandi.',
    },
    note: 'Le lettere sono piccole: pulisci il corpo e guarda su entrambi i lati. Fidati di quelle, non dell’età del motore, perché i carburatori si scambiano.',
  },
  parts: {
    title: 'I pezzi e dove agiscono',
    picture: 'Il carburatore in sezione, con sei pezzi numerati',
    throttle: '{{from}}–{{to}}% di gas',
    mainJet: 'Dietro il grosso tappo sotto la vaschetta, con la misura stampigliata. Più grande ingrassa.',
    needle: 'È appeso alla ghigliottina con il fermo. La sigla, come K57, è in alto.',
    atomizer: 'Il tubo in cui scorre lo spillo. Nella stessa serie, un numero più alto ingrassa.',
    idleJet: 'Nella vaschetta, accanto al getto del massimo. Più grande ingrassa.',
    airScrewTurns: 'Fa entrare aria nel circuito del minimo. Avvitata ingrassa.',
    floatWeight: 'Regolano il livello della benzina e portano scritto il peso. Più pesanti ingrassano.',
    note: 'L’aria va dall’airbox, a sinistra, al motore. Ogni barra mostra dove il pezzo conta di più, da gas chiuso a tutto gas.',
  },
  clip: {
    title: 'Le tacche dello spillo',
    picture: 'Le cinque tacche dello spillo, numerate dall’alto, con il fermo nella terza',
    top: {
      name: 'Tacca più alta: la più magra',
      text: 'Lo spillo resta basso e fa passare meno benzina.',
    },
    middle: {
      name: 'Il fermo, qui nella tacca 3',
      text: 'Conta dalla testa dello spillo fino alla tacca in cui si trova.',
    },
    bottom: {
      name: 'Tacca più bassa: la più grassa',
      text: 'Lo spillo si alza e fa passare più benzina.',
    },
    note: 'Lo spillo è nella ghigliottina, sotto il coperchio del carburatore. Alcuni hanno solo quattro tacche.',
  },
  airScrew: {
    title: 'Contare i giri della vite aria',
    picture: 'Il carburatore di lato, con le due viti numerate',
    turnsPicture: 'Il taglio della vite chiusa, a mezzo giro e a un giro',
    screw: {
      name: 'La vite aria',
      text: 'Quella piccola, verso l’airbox.',
    },
    idleSpeed: {
      name: 'Non questa',
      text: 'Quella grande regola il regime del minimo.',
    },
    close: {
      name: 'Chiudila piano',
      text: 'A motore spento, gira in senso orario finché appoggia. Quello è 0. Forzarla rovina la punta.',
    },
    count: {
      name: 'Conta i giri in apertura',
      text: 'Segui un’estremità del taglio. Dopo solo mezzo giro sembra già uguale.',
    },
    note: 'Per sapere com’è regolata ora, conta i giri mentre la chiudi, poi riaprila di altrettanti.',
  },
  plug: {
    title: 'Colori della candela',
    lean: 'Bianca o grigio chiaro, a volte puntinata. Monta un getto più grande prima di ripartire.',
    right: 'Da nocciola a marrone scuro, e asciutta.',
    rich: 'Nera, fuligginosa o bagnata.',
    note: 'Guarda il cono di ceramica subito dopo un tratto a tutto gas. Un giro di rientro lento lo scurisce e può nascondere un motore magro. La candela scotta.',
  },
};
