import type { Topic } from '../topic';

export const loggerFiles: Topic = {
  title: 'File del logger',
  sections: [
    {
      heading: 'Quali file',
      text: 'Esporta ogni turno in CSV da AiM Race Studio o dall’app Alfano e sceglili tutti insieme. Non rinominare un file Alfano: data e pilota sono solo nel nome. Il turno riceve giri, miglior giro, velocità massima, regime massimo, temperatura di scarico e acqua e tempo di marcia. Campioni e posizioni non vengono conservati.',
    },
    {
      heading: 'Kart e turno',
      text: 'Un file va al kart indicato dal veicolo o dal pilota, e al turno registrato entro 30 minuti dalla guida. Se non c’è, ne crea uno con ciò che era montato allora. Ciò che non è chiaro viene chiesto una volta e ricordato su questo dispositivo.',
    },
    {
      heading: 'Una risposta sbagliata',
      text: 'Tocca la matita di un file per cambiarne kart, turno, unità o sonde. Se è già importato, sceglilo di nuovo: i dati vengono spostati o corretti, senza doppioni.',
    },
  ],
};
