import type { Topic } from '../topic';

export const board: Topic = {
  title: 'Lavagna del team e kart',
  sections: [
    {
      heading: 'Tra una manche e l’altra',
      text: 'Inserisci l’aria una volta. Ogni kart dice «Monta» o «Lascia», con le eventuali modifiche a tacca o vite aria. Tocca «Montato» quando i pezzi sono su, così l’app sa cosa monta ogni kart. Senza kart, la lavagna risponde per il tuo riferimento.',
    },
    {
      heading: 'Dopo un turno',
      text: 'Tocca «Magra», «Giusta» o «Grassa». L’aria e la carburazione montata vengono salvate insieme. Apri il kart per aggiungere tempo sul giro, temperature o colore della candela, o per correggere un turno.',
    },
    {
      heading: 'Apprendimento',
      text: 'I giudizi sull’asciutto danno una stima della ricchezza che il motore vuole. Accettala come obiettivo, e i consigli vi si avvicinano smagrendo al massimo del 3,5% per passo. Non tornano mai a una carburazione giudicata magra, a meno che turni successivi dicano altro. Il tempo sul giro non insegna nulla.',
    },
  ],
};
