import type { Topic } from '../topic';

export const today: Topic = {
  title: 'Oggi',
  sections: [
    {
      heading: 'Luogo e aria',
      text: 'Scegli la pista o scrivi un’altitudine, poi la temperatura. Umidità e pressione restano quelle di prima o vengono ipotizzate, e sono segnate così; scrivile se le hai. In un nuovo giorno, conferma che sei ancora lì. Un altro luogo vuole la sua aria.',
    },
    {
      heading: 'Monta o Lascia',
      text: 'Ogni kart o moto dice «Monta» o «Lascia», con gli altri pezzi da cambiare. Un getto resta finché è tra l’1% magro e il 2% grasso. Tocca «Montato» quando i pezzi sono su, così l’app sa cosa monta ciascuno. Senza kart, la risposta è per il tuo riferimento.',
    },
    {
      heading: 'Dopo un turno',
      text: 'Tocca «Magra», «Giusta» o «Grassa». Il turno è salvato con ciò che è montato e l’aria di oggi, o senza aria se la lettura ha più di 3 ore. Solo «Magra» conserva una lettura vecchia. «Registra uscita» salva un turno per ogni kart, senza giudizio. Attiva «Bagnato» se piove: un turno sul bagnato può ingrassare il consiglio, mai smagrirlo.',
    },
    {
      heading: 'La scheda',
      text: 'Tocca una risposta per il getto migliore, un getto di prova a una misura di distanza, la temperatura a cui il getto cambia e il calcolo.',
    },
  ],
};

export const tracks: Topic = {
  title: 'Piste',
  sections: [
    {
      heading: 'Altitudine',
      text: 'Una pista conserva la sua altitudine, che cambia solo modificando la pista. La tua posizione può proporla. Se cambia, Oggi chiede di nuovo l’aria.',
    },
    {
      heading: 'Lunghezza',
      text: 'Con la lunghezza, un tempo sul giro dà la velocità media. Non influisce sul getto.',
    },
    {
      heading: 'Unire ed eliminare',
      text: 'Dai a una pista il nome di un’altra per unirle. Eliminando una pista, i suoi setup e turni restano.',
    },
  ],
};
