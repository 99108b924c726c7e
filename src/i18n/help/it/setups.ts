import type { Topic } from '../topic';

export const engine: Topic = {
  title: 'Motore e benzina',
  sections: [
    {
      heading: 'Evo o vecchio',
      text: 'Leggi le lettere dopo «VHSB 34»: XS è Evo, QD e QS sono i vecchi. Un Evo vuole circa un 130, il vecchio circa un 165. Un getto da Evo nel vecchio carburatore è magro del 40%.',
    },
    {
      heading: 'Restrittore',
      text: 'I motori Mini e Micro ne richiedono uno. La carburazione non si trasferisce da un restrittore a un altro.',
    },
    {
      heading: 'Benzina e olio',
      text: 'La benzina del distributore pesa circa 0,75 g/ml. L’olio è quello della miscela: 50:1 è il 2%, e più olio smagrisce. Con il miscelatore, inserisci 0.',
    },
    {
      heading: 'Etanolo',
      text: 'L’E10 gira circa il 4% più magra della benzina senza etanolo: due o tre punti di getto. Altri valori qui scelgono un’altra benzina; per correggerne una o darle un nome, modificala nel Garage.',
    },
  ],
};

export const carburetor: Topic = {
  title: 'Carburatore',
  sections: [
    {
      heading: 'Agli alti',
      text: 'Il getto del massimo regola il tutto gas. Un numero più grande è più grasso.',
    },
    {
      heading: 'Ai medi',
      text: 'Conta le tacche dall’alto: la 1 è la più magra. Uno spillo più sottile o un polverizzatore più largo ingrassano. Galleggianti più pesanti ingrassano tutto sotto i tre quarti di gas.',
    },
    {
      heading: 'Ai bassi',
      text: 'Conta i giri di apertura della vite aria da chiusa senza forzare. Meno giri ingrassano, come un getto del minimo più grande.',
    },
    {
      heading: 'Un pezzo non in elenco',
      text: 'Gli elenchi mostrano ciò che è ammesso e segnato come disponibile. «Altro…» accetta qualsiasi cosa, e avvisa se è fuori regolamento.',
    },
  ],
};

export const track: Topic = {
  title: 'Pista',
  sections: [
    {
      heading: 'Facoltativa',
      text: 'Una pista nuova conserva l’altitudine e la lunghezza che indichi qui. Poi cambiano solo modificando la pista.',
    },
    {
      heading: 'Lunghezza, tempo e velocità',
      text: 'Servono per il tuo archivio e danno la velocità media. Non cambiano il getto. Scrivi un giro come 62,35 o 1:02,35.',
    },
  ],
};

export const review: Topic = {
  title: 'Riepilogo e consiglio',
  sections: [
    {
      heading: 'Salvare o farsi consigliare',
      text: '«Salva così» conserva la tua carburazione, per registrare ciò che hai usato. «Consiglia» calcola la carburazione per quest’aria, che puoi accettare o modificare.',
    },
    {
      heading: 'Da dove parte il consiglio',
      text: 'Dall’ultima prova del motore, altrimenti dal tuo riferimento per questo motore, altrimenti dalla base. Se più kart hanno questo motore, ne scegli uno o nessuno.',
    },
    {
      heading: 'Il getto scelto',
      text: 'Il più vicino tra quelli che hai, ma mai uno magro di oltre il 3%. Se nessuno va bene, l’app indica il getto da procurarsi.',
    },
  ],
};

export const setup: Topic = {
  title: 'Un setup',
  sections: [
    {
      heading: 'Rispetto al riferimento',
      text: 'La curva e le tre percentuali mostrano quanto questo setup è più grasso o più magro, ciascuno nella propria aria.',
    },
    {
      heading: 'Avvisi di magro',
      text: 'L’avviso scatta oltre il 3% di magro e il pericolo oltre il 6%, rispetto a ciò che è collaudato per questo motore. Rispetto a una base, grassa di proposito, partono dal 12%. Una carburazione che ha già girato magra è sempre segnalata.',
    },
    {
      heading: 'Modifiche',
      text: 'Ogni modifica mostra il suo effetto nella fascia che è cambiata di più, accanto alla differenza dal riferimento prima e dopo.',
    },
    {
      heading: 'Modificare un setup collaudato',
      text: 'L’app chiede perché. Se avevi sbagliato a scrivere, si corregge anche la prova. Se stai provando qualcosa, le risposte partono da ciò che andava bene finché non confermi i nuovi valori.',
    },
  ],
};

export const adapt: Topic = {
  title: 'Adatta a oggi',
  sections: [
    {
      heading: 'Cosa fa',
      text: 'Inserisci l’aria di oggi per avere i pezzi che mantengono la carburazione di questo setup. Viene salvato come nuovo setup, e il vecchio resta.',
    },
    {
      heading: 'Cosa cambia',
      text: 'Prima il getto del massimo. Il fermo si sposta di una tacca circa ogni 5% di densità dell’aria, e la vite aria al massimo di mezzo giro.',
    },
    {
      heading: 'Nessuna deriva',
      text: 'Adattare dieci volte dà la stessa risposta che adattare una volta. Per un pezzo che hai cambiato tu, si riparte dalla tua modifica.',
    },
  ],
};

export const compare: Topic = {
  title: 'Confronto',
  sections: [
    {
      heading: 'Come leggerlo',
      text: 'Scegli dei setup per tracciarli sopra il riferimento. La tabella evidenzia i valori diversi e dà la differenza in ogni fascia di gas.',
    },
    {
      heading: 'Carburazione, non misura del getto',
      text: 'Ogni setup è tracciato nella propria aria, quindi due getti diversi possono dare la stessa linea. Ogni motore è misurato dalla propria carburazione base.',
    },
  ],
};

export const startingJet: Topic = {
  title: 'Un getto di partenza',
  sections: [
    {
      heading: 'Che cosa serve',
      text: 'Il motore, la temperatura e l’altitudine. Umidità e pressione sono presunte finché non le inserisci.',
    },
    {
      heading: 'Grasso di proposito',
      text: 'Senza nulla di collaudato per questo motore, il getto è una stima prudente. Su un Rotax Max si salva indicando il carburatore, perché un getto Evo farebbe grippare quello vecchio.',
    },
    {
      heading: 'Poi provalo',
      text: 'Salvalo, montalo e aggiungi il kart o la moto con il pulsante che compare. Dopo un turno, di’ in Oggi se era magra, giusta o grassa.',
    },
  ],
};
