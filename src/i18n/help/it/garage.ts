import type { Topic } from '../topic';

export const garage: Topic = {
  title: 'Garage',
  sections: [
    {
      heading: 'Aggiungere un kart o una moto',
      text: 'Scegli il motore e indica che getto del massimo monta. Se andava bene, dai temperatura e altitudine di quel giorno: ogni risposta partirà da lì. Se non lo sai, le risposte partono dal riferimento o dalla base, grassa di proposito.',
    },
    {
      heading: 'Motori di scorta',
      text: 'Aggiungi il primo dal menu nella pagina di un kart. Un motore porta getti, prove e turni sul kart in cui viene montato. Ritirare una scorta ne conserva la storia.',
    },
    {
      heading: 'Pochi di una misura',
      text: 'Conta i getti del massimo in Pezzi, compresi quelli montati. Oggi e la lista da portare avvisano quando una misura serve a più kart di quanti getti hai, e indicano il primo più grasso libero.',
    },
  ],
};

export const kart: Topic = {
  title: 'Un kart e il suo motore',
  sections: [
    {
      heading: 'Cosa è montato',
      text: 'Tienilo aggiornato: i turni sono registrati con questi pezzi, e il consiglio di non cambiare si riferisce a loro.',
    },
    {
      heading: 'Prove',
      text: 'Una prova dice che una carburazione era giusta, con un carburante e in una certa aria. Conta l’ultima. Se la scarti, torna a contare la precedente.',
    },
    {
      heading: 'La stima',
      text: 'I tuoi giudizi sui turni asciutti indicano un getto. Accettare la stima ne fa una prova. Smagrisce al massimo di circa due punti rispetto all’ultimo turno, e mai fino a una carburazione risultata magra.',
    },
    {
      heading: 'Il motore',
      text: 'Il tempo di uso somma i turni con una durata, dall’ultima revisione. Valvola gas, scarico, airbox e candela non entrano nei calcoli, ma cambiarne uno dà un avviso fino alla prova successiva.',
    },
  ],
};

export const fuels: Topic = {
  title: 'Carburanti',
  sections: [
    {
      heading: 'Cambiare carburante',
      text: 'Passare un kart o il team a un altro carburante cambia i getti da ora in poi. Turni e prove precedenti restano con quello che avevano.',
    },
    {
      heading: 'Correggere un carburante',
      text: 'Modificarne i valori significa che sono sempre stati sbagliati, e corregge tutto ciò che ha girato con esso. Prima vedi quali risposte cambiano.',
    },
    {
      heading: 'Etanolo',
      text: 'La benzina E10 è circa il 4% più magra della E0: quasi tre punti su un 130. Un carburante senza quota indicata vale come E0.',
    },
  ],
};
