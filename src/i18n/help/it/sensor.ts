import type { Topic } from '../topic';

export const sensor: Topic = {
  title: 'Sensore dell’aria',
  sections: [
    {
      heading: 'Sceglierlo',
      text: 'Scegli il sensore una volta, nel Garage o in Altri modi su Oggi. L’app ascolta solo quello, e solo mentre è in primo piano. Un browser può chiedere un tocco su Collega a ogni visita.',
    },
    {
      heading: 'Sempre all’ombra',
      text: 'Un sensore caldo dà un getto magro. Dopo un balzo le risposte tengono la temperatura di prima, finché si raffredda o confermi. L’app non si accorge se si scalda piano o se era già caldo all’inizio.',
    },
    {
      heading: 'Il luogo',
      text: 'Un sensore che misura la pressione non ha bisogno dell’altitudine. In un nuovo giorno, o se la pressione non torna con la pista, l’app chiede dove sei. Le risposte non aspettano, ma i turni restano senza pista finché non lo dici. Senza un luogo, un calo brusco di pressione conta solo quando lo confermi.',
    },
    {
      heading: 'Scriverci sopra',
      text: 'Una temperatura inserita sostituisce il sensore per 3 ore, o finché tocchi Usa il sensore. Un’umidità o una pressione inserita sostituisce solo quel valore. Ciò che il sensore non dà è ripreso da prima o stimato, e segnalato.',
    },
  ],
};

export const meterLog: Topic = {
  title: 'Registro Kestrel',
  sections: [
    {
      heading: 'Un giorno alla volta',
      text: 'Scegli il giorno e la pista. Resta una lettura ogni dieci minuti, e importare di nuovo il giorno non aggiunge nulla. L’orologio dello strumento deve avere l’ora del telefono.',
    },
    {
      heading: 'Turni e aria di oggi',
      text: 'Un turno senza aria prende la lettura più vicina entro 30 minuti, e l’anteprima indica le risposte che cambiano. Un’ultima lettura di meno di 3 ore è proposta come aria di oggi.',
    },
  ],
};
