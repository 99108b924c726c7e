import type { Topic } from '../topic';

export const weather: Topic = {
  title: 'L’aria di oggi',
  sections: [
    {
      heading: 'Cosa inserire',
      text: 'Temperatura, umidità e pressione, lette in pista e all’ombra, e l’altitudine della pista. Una pista ricorda la sua altitudine, quindi la volta dopo bastano tre numeri. L’aria fredda, secca o ad alta pressione è più densa e vuole un getto più grande.',
    },
    {
      heading: 'Da uno strumento ai box',
      text: 'In «Altri modi» puoi dare il punto di rugiada al posto dell’umidità, oppure solo la densità relativa o l’altitudine di densità. Gli strumenti le calcolano in modi diversi, quindi usa lo stesso per il setup collaudato e per oggi.',
    },
    {
      heading: 'Cosa significano i valori',
      text: 'La densità dell’aria è il peso dell’aria umida, ed è ciò che la carburazione segue. La densità relativa la confronta con 1,225 kg/m³. L’altitudine di densità è la quota a cui l’atmosfera standard è altrettanto densa, umidità compresa. La densità dell’aria secca esclude il vapore acqueo.',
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
      text: 'La pressione locale è quella che respira il motore: la mostra un barometro o uno strumento in pista, spesso come pressione di stazione o assoluta. Previsioni, app e bollettini aeroportuali danno la pressione al livello del mare (QNH), vicina a 1013 hPa a qualsiasi quota.',
    },
    {
      heading: 'Perché conta',
      text: 'A 1600 m una previsione di 1011 hPa equivale a circa 833 hPa in pista. Una previsione inserita come locale dà una carburazione molto grassa. Una lettura del barometro inserita come livello del mare viene ridotta due volte, e la dà magra.',
    },
    {
      heading: 'Cosa fa l’app',
      text: 'Sopra i 50 m chiede quale tipo hai inserito, e la pista ricorda la risposta. Se il numero sembra dell’altro tipo, si ferma e propone la correzione. Più in basso i due quasi coincidono.',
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
      text: 'Finché hai campo, scarica aviationweather.gov/data/cache/metars.cache.csv.gz con il browser. È piccolo e contiene i bollettini mondiali degli ultimi 90 minuti, dall’Aviation Weather Center della NOAA. Poi tocca «Importa osservazioni» e sceglilo. Di ogni stazione resta il bollettino più recente.',
    },
    {
      heading: 'Quando non fidarsi di una stazione',
      text: 'Un bollettino più vecchio di 3 ore o a più di 50 km si può usare di proposito, e il setup resta segnalato. Un termometro in pista batte qualsiasi stazione.',
    },
    {
      heading: 'Altitudine',
      text: 'La pressione della stazione viene riportata all’altitudine della pista. L’app preferisce l’altitudine del telefono, che può sbagliare di decine di metri. Correggila se la conosci meglio: 100 m sono circa l’1% di densità dell’aria.',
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
