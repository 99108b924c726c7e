import type { Topic } from '../topic';

export const spreadsheets: Topic = {
  title: 'Fogli di calcolo',
  sections: [
    {
      heading: 'Importa il tuo registro',
      text: 'Salvalo come «CSV UTF-8», con una riga per ogni setup o turno. Le colonne si riconoscono da nome e unità, come «Getto del massimo» o «Temp (°F)». Una riga richiede un getto del massimo e una temperatura o una densità dell’aria. Con un kart e un giudizio (magra, giusta o grassa) diventa un turno; altrimenti, un setup.',
    },
    {
      heading: 'Controlla prima di importare',
      text: 'L’app chiede ogni volta che una data, un’unità, un motore, un carburatore o un tipo di pressione si può leggere in due modi, perché indovinare male porterebbe a un getto sbagliato. Elenca ogni valore che ha dovuto completare: toccalo per cambiarlo. Tocca una colonna per dire cosa contiene. Le colonne che non conosce vanno nelle note.',
    },
    {
      heading: 'Righe errate',
      text: 'Sono elencate per numero ed escluse. Correggile nel foglio di calcolo e importa di nuovo il file: le righe già entrate non vengono aggiunte due volte. Una riga modificata conta come nuova.',
    },
    {
      heading: 'Esportare',
      text: 'Scegli come il tuo foglio di calcolo scrive i numeri, così aprirà il file correttamente. Tieni l’ultima colonna: permette al file di rientrare esattamente com’era. Per portare tutto su un altro telefono, fai invece un backup.',
    },
  ],
};

export const sharing: Topic = {
  title: 'Condividere un setup',
  sections: [
    {
      heading: 'Inviarlo',
      text: 'Fai inquadrare il codice dalla fotocamera dell’altro telefono, o invia il link o il testo. Il setup viaggia dentro il link, senza server: nome, motore, pezzi, benzina, aria, nome della pista, tempo sul giro e velocità massima. Le tue note restano a te.',
    },
    {
      heading: 'Riceverlo',
      text: 'Apri il link. Se non apre la tua app, copialo e incollalo in «Ricevi un setup». Prima di salvarlo vedi la sua curva accanto alla tua.',
    },
    {
      heading: 'Prima di montarlo',
      text: 'Non esistono due motori che vogliano proprio la stessa carburazione, e nel frattempo l’aria è cambiata. Un setup condiviso non sostituisce mai il tuo riferimento, e viene confrontato con il tuo per vedere se è magro. Adattalo all’aria di oggi, parti grasso e leggi la candela.',
    },
  ],
};
