import type { Topic } from '../topic';

export const jetChart: Topic = {
  title: 'Tabella getti',
  sections: [
    {
      heading: 'Come leggerla',
      text: 'Cerca la temperatura a sinistra e la pressione o l’altitudine in alto. La casella dà il getto del massimo, tra quelli che hai, e la tacca. Presume l’umidità e la benzina indicate.',
    },
    {
      heading: 'Pressione o altitudine',
      text: 'Usa la pressione su una pista e l’altitudine per preparare una trasferta. Le pressioni sono dello stesso tipo della tua lettura: locali o al livello del mare.',
    },
    {
      heading: 'La scheda box',
      text: 'Condividila per stampare una pagina da tenere nel coperchio della cassetta. Tra due caselle, prendi il getto più grande.',
    },
  ],
};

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
