export const install = {
  title: 'Aggiungi alla schermata Home',
  whyFirst:
    'Fallo prima di inserire qualcosa. Nel browser i tuoi dati possono essere cancellati dopo sette giorni senza una visita. Sulla schermata Home restano.',
  whyMove:
    'Nel browser i tuoi dati possono essere cancellati dopo sette giorni senza una visita. Sulla schermata Home restano, ma lì l’app parte vuota, quindi porta con te un backup.',
  step: {
    backUp: 'Fai un backup e scegli «Salva su File».',
    add: 'Nel menu del browser tocca «Condividi», poi «Aggiungi alla schermata Home».',
    open: 'D’ora in poi apri Carb Tuner dalla sua icona.',
    restore: 'Apri Carb Tuner dalla sua icona e ripristina quel file.',
  },
  already: 'Già aggiunta? Usa l’icona: ciò che hai inserito lì non compare qui.',
  later: 'Non ora',
  bringTitle: 'Porta qui i tuoi dati',
  bringText:
    'Sulla schermata Home Carb Tuner parte vuota. Ciò che hai inserito nel browser è ancora lì: fai lì un backup, poi ripristinalo qui.',
  fresh: 'Niente da portare',
};
