export const upgrade = {
  busy: 'Aggiornamento dei tuoi dati',
  busyText: 'Succede una volta sola. Se si interrompe, non si perde nulla.',
  moved: 'Questa versione dell’app dà altre risposte per:',
  seen: 'OK',
};
