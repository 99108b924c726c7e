import type { Topic } from '../topic';

export const weather: Topic = {
  title: 'L’aria di oggi',
  sections: [
    {
      heading: 'Cosa inserire',
      text: 'Bastano la temperatura, letta all’ombra, e l’altitudine: sui bollettini reali danno il getto entro un numero 99 volte su 100. Una pista conosce la sua altitudine, quindi lì basta un numero. L’aria fredda è più densa e vuole un getto più grande.',
    },
    {
      heading: 'Umidità e pressione',
      text: 'Inseriscile se le hai. Se restano vuote, vengono riprese dall’ultima lettura di oggi in questo luogo, oppure stimate: 50% e {{pressureHpa 1013}} al livello del mare. L’aria stimata resta segnalata ovunque e il getto viene arrotondato con più prudenza. In un setup, tocca «Stima ciò che ho lasciato vuoto».',
    },
    {
      heading: 'Da uno strumento ai box',
      text: 'In «Altri modi» puoi dare il punto di rugiada al posto dell’umidità, oppure solo la densità relativa o l’altitudine di densità. Gli strumenti le calcolano in modi diversi, quindi usa lo stesso per il setup collaudato e per oggi.',
    },
    {
      heading: 'Cosa significano i valori',
      text: 'La densità dell’aria è il peso dell’aria umida, ed è ciò che la carburazione segue. La densità relativa la confronta con {{airDensity 1.225}}. L’altitudine di densità è la quota a cui l’atmosfera standard è altrettanto densa, umidità compresa. La densità dell’aria secca esclude il vapore acqueo.',
    },
    {
      heading: 'Digitare',
      text: 'Vanno bene sia la virgola sia il punto, e il tasto ± dà il meno. Se un numero sembra in un’altra unità, come 29,92 per gli inHg, un pulsante propone di convertirlo. Nulla viene convertito finché non lo tocchi.',
    },
  ],
};

export const pressureKinds: Topic = {
  title: 'Pressione locale o al livello del mare',
  sections: [
    {
      heading: 'Due tipi',
      text: 'La pressione locale è quella che respira il motore: la mostra un barometro o uno strumento in pista, spesso come pressione di stazione o assoluta. Previsioni, app e bollettini aeroportuali danno la pressione al livello del mare (QNH), vicina a {{pressureHpa 1013}} a qualsiasi quota.',
    },
    {
      heading: 'Perché conta',
      text: 'A {{altitudeM 1600}} una previsione di {{pressureHpa 1011}} equivale a circa {{pressureHpa 833}} in pista. Una previsione inserita come locale dà una carburazione molto grassa. Una lettura del barometro inserita come livello del mare viene ridotta due volte, e la dà magra.',
    },
    {
      heading: 'Cosa fa l’app',
      text: 'Sopra {{altitudeM 50}} chiede se la pressione è di un’app meteo o di un barometro qui, e la pista ricorda la risposta. Una stazione domestica o un orologio che in quota segna circa {{pressureHpa 1013}} vale come un’app. Se il numero sembra dell’altro tipo, lo chiede di nuovo. Nel dubbio, lascia vuota la pressione.',
    },
  ],
};

export const stations: Topic = {
  title: 'Stazioni meteo',
  sections: [
    {
      heading: 'Da dove vengono i bollettini',
      text: 'L’app non contatta alcun servizio meteo e la tua posizione resta sul dispositivo. Cerca in una raccolta di bollettini aeroportuali fornita con l’app e in quelli che importi. La raccolta ha l’età dell’app, oppure è un esempio inventato, indicato come tale.',
    },
    {
      heading: 'Avere bollettini attuali',
      text: 'Finché hai campo, apri «Stazione più vicina» e segui i due passi: il browser scarica metars.cache.csv.gz dall’Aviation Weather Center della NOAA e tu scegli quel file. Contiene i bollettini mondiali degli ultimi 90 minuti. Di ogni stazione resta il più recente.',
    },
    {
      heading: 'Quando non fidarsi di una stazione',
      text: 'Un bollettino più vecchio di 3 ore o a più di {{distanceKm 50}} si può usare di proposito, e il setup resta segnalato. Un termometro in pista batte qualsiasi stazione.',
    },
    {
      heading: 'Altitudine',
      text: 'La pressione della stazione viene riportata all’altitudine della tua pista. Senza pista, l’app propone quella del telefono, che puoi correggere: {{altitudeM 100}} sono circa l’1% di densità. Se la stazione o il telefono sono oltre {{altitudeM 200}} sopra o sotto il tuo luogo, chiede dove sei.',
    },
  ],
};

export const metar: Topic = {
  title: 'Incollare un METAR',
  sections: [
    {
      heading: 'Che cos’è',
      text: 'Il bollettino meteo di un aeroporto, una riga rinnovata ogni ora o mezz’ora. Cerca sul web METAR e l’aeroporto più vicino, o fattelo mandare da qualcuno che ha campo.',
    },
    {
      heading: 'Cosa viene letto',
      text: 'In «LIPO 221450Z 15004KT 9999 29/13 Q1013», 221450Z è il giorno 22 alle 14:50 UTC, 29/13 sono temperatura e punto di rugiada in °C, e Q1013 è la pressione al livello del mare. M significa meno, e A2992 è 29,92 inHg.',
    },
    {
      heading: 'Cosa aggiungi tu',
      text: 'L’altitudine della tua pista, non dell’aeroporto, e tutto ciò che manca al bollettino. Incolla un bollettino alla volta.',
    },
  ],
};
