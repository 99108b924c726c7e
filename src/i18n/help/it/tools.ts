import type { Topic } from '../topic';

export const parts: Topic = {
  title: 'Pezzi e regole',
  sections: [
    {
      heading: 'Cosa hai',
      text: 'Disattiva ciò che non è nella tua scatola. Elenchi, consigli e tabelle getti useranno solo il resto.',
    },
    {
      heading: 'Rotax Max Challenge',
      text: 'Spillo, polverizzatore, getto del minimo e galleggianti sono vincolati. Getto del massimo, tacca e vite aria sono liberi. Gli elenchi non sono verificati e cambiano per anno e paese: controlla il regolamento e adeguali.',
    },
    {
      heading: 'Altre categorie',
      text: 'Il Supermax non è in nessun elenco di categoria a noi noto, quindi usa quelli del Senior. I motori Aprilia non hanno regole.',
    },
  ],
};

export const preferences: Topic = {
  title: 'Preferenze',
  sections: [
    {
      heading: 'Unità',
      text: 'Cambiano solo ciò che scrivi e vedi. I setup salvati restano come sono.',
    },
    {
      heading: 'Motore predefinito',
      text: 'I nuovi setup partono con questo. Se manca, partono con il motore del tuo riferimento.',
    },
    {
      heading: 'Legge di correzione',
      text: 'Stabilisce quanto il getto cambia con l’aria. Tieni Venturi, a meno che i tuoi dati dicano altro. Cambiarla ridisegna ogni curva ma non altera nessun getto salvato.',
    },
  ],
};
