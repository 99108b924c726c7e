import type { Topic } from '../topic';

export const spreadsheets: Topic = {
  title: 'Fogli di calcolo',
  sections: [
    {
      heading: 'Importa il tuo registro',
      text: 'Scegli una cartella di lavoro (.xlsx) o un CSV, con una riga per ogni turno o setup. Le colonne si riconoscono da nome e unità, come «Getto del massimo» o «Temp (°F)». Ogni riga richiede un getto del massimo. Se il foglio ha dei giudizi, una riga con un kart diventa un turno, anche senza aria. Le altre diventano setup.',
    },
    {
      heading: 'Controlla prima di importare',
      text: 'Guarda gli orari e i turni sul bagnato: decidono cosa insegnano i tuoi turni. L’app chiede quando qualcosa si può leggere in due modi e ricorda le tue risposte per queste colonne. Tocca un valore completato per cambiarlo, o una colonna per dire cosa contiene. Le colonne sconosciute vanno nelle note. Le righe errate sono elencate ed escluse.',
    },
    {
      heading: 'Importalo di nuovo',
      text: 'Continua a usare il tuo foglio. Si aggiungono solo le righe nuove, e quelle modificate sono proposte come correzioni, con il valore vecchio e quello nuovo. Ciò che hai cambiato o eliminato nell’app resta così, a meno che tu non lo selezioni.',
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
