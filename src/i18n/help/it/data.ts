import type { Topic } from '../topic';

export const data: Topic = {
  title: 'I tuoi dati e i backup',
  sections: [
    {
      heading: 'Dove si trovano',
      text: 'Su questo dispositivo e da nessun’altra parte. Non c’è un account e l’app non invia nulla. Quindi un telefono perso, l’app eliminata o i dati del browser cancellati si portano via la tua stagione, se non hai un backup.',
    },
    {
      heading: 'Un backup dopo ogni weekend di gara',
      text: 'Nelle Preferenze, tocca «Fai il backup». Un solo file contiene setup, note, piste, kart, turni, pezzi, regole e preferenze. Mandatelo per email o mettilo nel cloud.',
    },
    {
      heading: 'Ripristinare o cambiare telefono',
      text: 'Tocca «Ripristina un backup» e scegli il file. Prima che cambi qualcosa vedi cosa verrà aggiunto, cambiato ed eliminato, e a chi cambia il getto. «Unisci» tiene il lavoro di entrambi i telefoni, eliminazioni comprese, e ripeterlo non fa danni. «Sostituisci» rende questo dispositivo una copia esatta del backup.',
    },
    {
      heading: 'Hai cambiato idea?',
      text: 'Tocca «Annulla» nel messaggio, oppure apri «Azioni recenti» nelle Preferenze per annullare qualcosa di precedente. La via del ritorno dall’ultimo ripristino resta nelle Preferenze anche dopo aver chiuso l’app.',
    },
    {
      heading: 'In un browser',
      text: 'I tuoi dati appartengono all’indirizzo da cui hai aperto l’app, in quel browser. Una finestra privata li dimentica alla chiusura. Con l’app installata nella schermata Home, è molto meno probabile che il browser li cancelli.',
    },
  ],
};
