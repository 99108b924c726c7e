export const start = {
  otherTab: 'Carb Tuner è aperto in un’altra scheda',
  otherTabText: 'Solo una scheda alla volta può usare i tuoi dati. Chiudi l’altra e subentrerà questa.',
  noStorage: 'Memoria non disponibile',
  noStorageText:
    'Non è cambiato nulla. Controlla che il dispositivo abbia spazio libero. In un browser, esci dalla modalità privata, consenti i dati dei siti e usa un indirizzo che inizi con https o sia su questo computer.',
  retry: 'Riprova',
};
