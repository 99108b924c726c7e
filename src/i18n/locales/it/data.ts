export const data = {
  backup: {
    title: 'Backup',
    never: 'Ancora nessun backup su questo dispositivo',
    last: 'Ultimo backup: {{age}}',
    why: 'I tuoi dati sono solo su questo dispositivo. Un file li contiene tutti e li porta su un altro telefono.',
    export: 'Fai il backup',
    share: 'Invia un backup',
    restore: 'Ripristina un backup',
    working: 'Un momento…',
    notKept:
      'Questo browser non garantisce di conservare i tuoi dati e può cancellarli se manca spazio. Installa l’app nella schermata Home e fai spesso il backup.',
    setAside: 'Torna ai dati del {{when}}',
  },
  restore: {
    title: 'Ripristinare questo backup?',
    made: 'Fatto il {{when}}',
    mode: 'Cosa fare dei dati presenti',
    merge: 'Unisci',
    replace: 'Sostituisci',
    nothingNew: 'Tutto il contenuto di questo backup è già qui.',
    confirm: { merge: 'Unisci ai miei dati', replace: 'Sostituisci i miei dati', fresh: 'Ripristina' },
  },
  refusal: {
    title: 'Non è stato ripristinato nulla',
    unreadable: 'Impossibile aprire il file. Se è nel cloud, prima scaricalo.',
    tooLarge: 'Questo file supera {{megabytes}} MB, più di quanto possa essere un backup.',
    tooMany: '{{list}}: questo file supera il massimo di {{limit}} che un backup può contenere.',
    empty: 'Questo file è vuoto. Se è nel cloud, prima scaricalo.',
    notBackup:
      'Questo non è un backup di Carb Tuner. Cerca un file chiamato carb-tuner-backup che finisce in .json.',
    notUtf8:
      'Questo file non è testo UTF-8. Scegli il file .json come l’ha salvato l’app, non compresso né convertito.',
    cutShort: 'Questo backup è incompleto o illeggibile. Copialo di nuovo o scegline uno precedente.',
    newer: 'Questo backup viene da una versione più recente di Carb Tuner. Aggiorna l’app, poi ripristinalo.',
    badSection: 'La parte «{{field}}» di questo backup manca o non è valida.',
    badValue: '{{list}}, voce {{position}}: il valore di «{{field}}» non è valido.',
    missingValue: '{{list}}, voce {{position}}: manca «{{field}}».',
    duplicate: '{{list}}, voce {{position}}: ha lo stesso id di una voce precedente.',
    brokenLink: '{{list}}, voce {{position}}: «{{field}}» indica qualcosa che non è nel backup.',
  },
  newer: {
    title: 'Aggiorna Carb Tuner',
    text: 'I dati su questo dispositivo sono stati salvati da una versione più recente. Sono al sicuro e intatti, e si apriranno dopo l’aggiornamento.',
  },
  damaged: {
    title: 'Impossibile leggere i tuoi dati',
    text: 'Il file che li contiene è danneggiato. È stato conservato così com’è. Ripristina l’ultimo backup per continuare.',
    startEmpty: 'Non ho un backup',
    emptyTitle: 'Iniziare senza dati?',
    emptyText:
      'L’app si apre vuota. Il file danneggiato resta sul dispositivo, ma l’app non prova più ad aprirlo. Potrai ripristinare un backup più tardi, nelle Preferenze.',
    emptyConfirm: 'Inizia da zero',
  },
  crashed: {
    title: 'Questa schermata si è bloccata',
    text: 'Tutto ciò che hai salvato è al sicuro. Se succede ancora, fai un backup e segnala la riga qui sotto.',
    back: 'Torna indietro',
    preferences: 'Apri le Preferenze',
  },
};
