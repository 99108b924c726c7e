export const start = {
  otherTab: 'Carb Tuner è aperto in un’altra scheda',
  otherTabText: 'Solo una scheda alla volta può usare i tuoi dati. Chiudi l’altra e subentrerà questa.',
  noStorage: 'Memoria non disponibile',
  noStorageText:
    'Non è cambiato nulla. Controlla che il dispositivo abbia spazio libero. In un browser, esci dalla modalità privata, consenti i dati dei siti e usa un indirizzo che inizi con https o sia su questo computer.',
  full: 'Lo spazio su questo dispositivo è finito',
  fullText: 'Non è stato modificato nulla. Libera un po’ di spazio e riprova.',
  missing: 'Ricarica per continuare',
  missingText:
    'Una parte dell’app non si è caricata, probabilmente perché una nuova versione l’ha sostituita. Ricarica quando hai una connessione. Tutto ciò che hai salvato è al sicuro.',
  reload: 'Ricarica',
  retry: 'Riprova',
};
