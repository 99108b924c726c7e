import type { Topic } from '../topic';

export const reference: Topic = {
  title: 'Il tuo riferimento collaudato',
  sections: [
    {
      heading: 'Perché conta',
      text: 'Non esistono due motori che vogliano proprio lo stesso getto. L’app porta in un’aria nuova una carburazione che sai essere giusta. Senza, può offrire solo un punto di partenza grasso.',
    },
    {
      heading: 'Crearne uno',
      text: 'Quando il motore spinge pulito e la candela è giusta, salva la carburazione con l’aria di quel turno e impostala come riferimento. Un’aria sbagliata qui falsa tutte le risposte successive.',
    },
    {
      heading: 'Dove vale',
      text: 'I consigli lo usano solo per lo stesso motore, carburatore e restrittore. Con più motori, dai a ogni kart il suo setup collaudato.',
    },
  ],
};

export const graph: Topic = {
  title: 'Il grafico della carburazione',
  sections: [
    {
      heading: 'Come leggerlo',
      text: 'Il gas va da chiuso a sinistra a tutto aperto a destra. Più in alto è più grassa, e 1,00 è la carburazione base del motore. La linea spessa è il tuo riferimento. Tocca il grafico per leggere i valori.',
    },
    {
      heading: 'Tre fasce',
      text: 'Fino a un quarto di gas comandano getto del minimo e vite aria. Da lì a tre quarti, spillo, tacca e polverizzatore. Oltre, solo il getto del massimo.',
    },
    {
      heading: 'Quanto fidarsi',
      text: 'È un calcolo, non una misura. A tutto gas corrisponde alla tabella di un costruttore di carburatori. Più in basso, fidati più della direzione che della quantità.',
    },
  ],
};

export const law: Topic = {
  title: 'La legge di correzione',
  sections: [
    {
      heading: 'Venturi, la predefinita',
      text: 'Circa l’1% di getto per ogni 4% di densità dell’aria. Resta entro circa una misura di getto dalla tabella pubblicata dal costruttore di carburatori Bing.',
    },
    {
      heading: 'Classica',
      text: 'La regola del paddock sulla densità relativa, che sposta il getto del doppio. In aria rarefatta è fino a 16 punti più magra di quella tabella, perciò gli avvisi di magro controllano anche con Venturi.',
    },
    {
      heading: 'Con entrambe',
      text: 'L’aria più densa vuole un getto più grande. Lo stesso vale per una benzina più leggera e per più olio, che nel getto prende il posto della benzina.',
    },
  ],
};

export const presets: Topic = {
  title: 'Carburazioni base',
  sections: [
    {
      heading: 'Stime, non dati di fabbrica',
      text: 'Senza un riferimento per un motore, i consigli partono dalla sua carburazione base, scelta sul grasso. Verificala sulla candela, poi salvala come riferimento.',
    },
    {
      heading: 'Le più incerte',
      text: 'Si sa meno del Supermax, dei Mini e Micro non Evo e dei motori Aprilia. Parti più grasso e scendi per gradi.',
    },
    {
      heading: 'Aprilia',
      text: 'I valori sono per il VHSB 34. Molte RS 125 montano invece un PHBH da 28 mm, per il quale questi getti non valgono.',
    },
  ],
};

export const plug: Topic = {
  title: 'Leggere la candela',
  sections: [
    {
      heading: 'Come si fa',
      text: 'Fai qualche giro tirato a motore caldo. Spegnilo in fondo a un rettilineo e rientra per inerzia: tornare al minimo nasconde ciò che è successo a tutto gas.',
    },
    {
      heading: 'Cosa vedi',
      text: 'Da nocciola a marrone è giusta. Bianca o grigio chiaro è magra, e i puntini metallici indicano detonazione: ingrassa prima di girare ancora. Nera e fuligginosa o bagnata è grassa.',
    },
    {
      heading: 'I suoi limiti',
      text: 'Benzina senza piombo e olio sintetico colorano la candela lentamente. Controlla anche il cielo del pistone e la temperatura di scarico, e smagrisci solo un passo alla volta.',
    },
  ],
};
