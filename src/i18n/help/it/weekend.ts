import type { Topic } from '../topic';

export const logbook: Topic = {
  title: 'Registro',
  sections: [
    {
      heading: 'Weekend',
      text: 'I turni su una pista in giorni consecutivi formano un weekend. Non c’è nulla da creare prima. Il filtro limita l’elenco a un kart o a una pista.',
    },
    {
      heading: 'Aggiungere un turno dopo',
      text: 'Indica kart, ora e pista. Il turno prende ciò che era montato, il rapporto e le gomme di prima, e la lettura più vicina su quella pista entro 3 ore.',
    },
    {
      heading: 'Un secondo telefono',
      text: 'Apri un weekend, tocca Condividi e poi Invia questo weekend. Passa il file con AirDrop, Quick Share o Bluetooth, che non richiedono campo. Sull’altro telefono, Ricevi un weekend mostra cosa cambierà prima di unire.',
    },
  ],
};

export const weekend: Topic = {
  title: 'Un weekend',
  sections: [
    {
      heading: 'La tabella',
      text: 'Ogni riga è un’uscita: i kart scesi in pista nel giro di un’ora. Un turno mostra getto, giudizio e miglior giro. Sotto, il grafico confronta il getto di ogni kart con l’aria.',
    },
    {
      heading: 'Dati di tutto il team',
      text: 'Tocca l’orario di un’uscita e scegli una colonna. Il tasto Avanti della tastiera passa da un kart all’altro, poi alla colonna successiva. Rapporto e gomme passano ai turni che registri dopo.',
    },
    {
      heading: 'Prove di getto',
      text: 'Si può confrontare un giorno in cui un kart ha usato più getti. La dispersione è la deviazione standard dei giri di un turno, senza quelli oltre il 7% dal migliore. Una differenza minore può essere un caso, e una pista che si gomma fa sembrare più veloce ogni getto successivo.',
    },
  ],
};

export const run: Topic = {
  title: 'Un turno',
  sections: [
    {
      heading: 'Cosa serve',
      text: 'Solo l’ora e i pezzi. Giudizio, dati e aria sono facoltativi, e un altro tocco toglie una scelta. Il consiglio impara da un turno con giudizio e aria reale. Correggere un turno non cambia nient’altro.',
    },
    {
      heading: 'Era magra?',
      text: 'Un turno è messo in dubbio se lo scarico ha superato il limite del motore, è salito molto oltre il solito picco, o è rimasto ben sotto quello di un getto più grasso lo stesso giorno. Le soglie sono stime. Finché non rispondi, il turno non smagrisce alcun consiglio e non toglie alcun segno di magro. Guarda prima candela e pistone.',
    },
    {
      heading: 'Sul bagnato',
      text: 'Con Bagnato attivo, Oggi mostra gli ultimi turni sul bagnato di ogni kart e permette di impostare la correzione del team. Può solo ingrassare, e parte da zero.',
    },
  ],
};
