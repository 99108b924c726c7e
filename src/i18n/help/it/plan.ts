import type { Topic } from '../topic';

export const jetChart: Topic = {
  title: 'Tabella getti',
  sections: [
    {
      heading: 'Come leggerla',
      text: 'Ogni casella dà getto del massimo e tacca per la sua aria. Quella gialla è di oggi. Nella tabella di un kart, il getto montato può restare in ogni casella riquadrata. Tra due caselle, prendi il getto più grande.',
    },
    {
      heading: 'Pressione o altitudine',
      text: 'Usa la pressione su una pista: è dello stesso tipo della tua lettura, locale o al livello del mare. L’altitudine arriva a {{altitudeM 4000}}. Se hai inserito solo una densità, la tabella segue quella.',
    },
    {
      heading: 'La scheda box',
      text: 'Condividila per stampare una pagina da tenere nel coperchio della cassetta. Aggiunge la vite aria e i getti da portare.',
    },
  ],
};

export const plan: Topic = {
  title: 'Pianificare una giornata o un giro',
  sections: [
    {
      heading: 'Giornata in pista',
      text: 'Scegli la pista e scrivi la minima e la massima previste. Ogni kart parte col getto dell’ora più fredda. Col caldo quel getto può solo ingrassare, quindi è sicuro tutto il giorno. Conviene cambiare dove Oggi smetterebbe di dire Lascia.',
    },
    {
      heading: 'Giro su strada',
      text: 'Per una moto, indica la quota minima e la massima al posto della pista. Il getto è per il punto più basso nell’ora più fredda. Se in salita ne monti uno più piccolo, in discesa ricambialo alla stessa quota: a valle è magro.',
    },
    {
      heading: 'Cosa portare',
      text: 'L’elenco di una giornata ha ogni misura che Oggi potrebbe chiedere in quell’aria, una per ogni kart a cui può servire, contando i getti montati. La scheda box mette tutto il piano in una pagina. Un piano non cambia mai il luogo né l’aria di oggi.',
    },
  ],
};

export const symptoms: Topic = {
  title: 'Usare la guida ai sintomi',
  sections: [
    {
      heading: 'Dove e come',
      text: 'Di’ dove il motore va male e che cosa fa. Le curve lente indicano la vite aria, il gas parziale la tacca e il rettilineo il getto del massimo.',
    },
    {
      heading: 'Un passo alla volta',
      text: 'La guida propone un passo da ciò che è montato e avvisa se il motore resterebbe magro. Tocca Montato a lavoro fatto e gira di nuovo prima del passo successivo.',
    },
    {
      heading: 'Quando non è carburazione',
      text: 'Se un passo non cambia nulla, rimetti il pezzo com’era e controlla le altre cause elencate dalla guida.',
    },
  ],
};
