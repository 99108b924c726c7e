import type { Topic } from '../topic';

export const reference: Topic = {
  title: 'Deine bewährte Referenz',
  sections: [
    {
      heading: 'Warum sie zählt',
      text: 'Keine zwei Motoren wollen genau dieselbe Düse. Die App überträgt ein Gemisch, von dem du weißt, dass es passt, auf neue Luft. Ohne Referenz kann sie nur einen fetten Ausgangspunkt anbieten.',
    },
    {
      heading: 'Eine anlegen',
      text: 'Wenn der Motor sauber durchzieht und das Kerzenbild stimmt, speichere die Bedüsung mit der Luft dieses Laufs und mache sie zur Referenz. Falsche Luft verdirbt hier jede spätere Antwort.',
    },
    {
      heading: 'Wo sie gilt',
      text: 'Empfehlungen nutzen sie nur bei gleichem Motor, Vergaser und gleicher Drossel. Bei mehreren Motoren gib jedem Kart sein eigenes bewährtes Setup.',
    },
  ],
};

export const graph: Topic = {
  title: 'Das Gemischdiagramm',
  sections: [
    {
      heading: 'So liest du es',
      text: 'Das Gas reicht von geschlossen links bis Vollgas rechts. Höher ist fetter, und 1,00 ist die Basisbedüsung des Motors. Die dicke Linie ist deine Referenz. Berühre das Diagramm, um Werte abzulesen.',
    },
    {
      heading: 'Drei Bereiche',
      text: 'Bis Viertelgas bestimmen Leerlaufdüse und Luftschraube. Von dort bis Dreiviertelgas Nadel, Clip und Mischrohr. Darüber allein die Hauptdüse.',
    },
    {
      heading: 'Wie weit ihm zu trauen ist',
      text: 'Es ist eine Rechnung, keine Messung. Bei Vollgas entspricht es der Tabelle eines Vergaserherstellers. Darunter traue eher der Richtung als dem Betrag.',
    },
  ],
};

export const law: Topic = {
  title: 'Die Korrekturregel',
  sections: [
    {
      heading: 'Venturi, der Standard',
      text: 'Etwa 1% Düsengröße je 4% Luftdichte. Das bleibt bis auf etwa eine Düsengröße bei der Tabelle, die der Vergaserhersteller Bing veröffentlicht.',
    },
    {
      heading: 'Klassisch',
      text: 'Die Fahrerlager-Regel nach relativer Luftdichte, die die Düse doppelt so weit ändert. In dünner Luft ist sie bis zu 16 Größen magerer als jene Tabelle, daher prüfen Magerwarnungen auch nach Venturi.',
    },
    {
      heading: 'Für beide gilt',
      text: 'Dichtere Luft braucht eine größere Düse. Ebenso leichterer Kraftstoff und mehr Öl, das in der Düse Benzin verdrängt.',
    },
  ],
};

export const presets: Topic = {
  title: 'Basisbedüsungen',
  sections: [
    {
      heading: 'Schätzungen, keine Werksangaben',
      text: 'Ohne Referenz für einen Motor geht die Empfehlung von seiner Basisbedüsung aus, die eher fett gewählt ist. Prüfe sie am Kerzenbild und speichere sie dann als Referenz.',
    },
    {
      heading: 'Die unsichersten',
      text: 'Am wenigsten ist über den Supermax, Mini und Micro ohne Evo und die Aprilia-Motoren bekannt. Beginne fetter und taste dich herunter.',
    },
    {
      heading: 'Aprilia',
      text: 'Die Werte gelten für den VHSB 34. Viele RS 125 haben stattdessen einen PHBH mit 28 mm, und für den gelten diese Düsen nicht.',
    },
  ],
};

export const plug: Topic = {
  title: 'Das Kerzenbild lesen',
  sections: [
    {
      heading: 'So geht es',
      text: 'Fahre mit warmem Motor ein paar schnelle Runden. Stelle ihn am Ende einer Geraden ab und rolle herein: Zurücktuckern verdeckt, was bei Vollgas war.',
    },
    {
      heading: 'Was du siehst',
      text: 'Rehbraun bis braun passt. Weiß oder hellgrau ist mager, und Metallsprenkel bedeuten Klopfen: Bedüse vor dem nächsten Lauf fetter. Schwarz und rußig oder nass ist fett.',
    },
    {
      heading: 'Die Grenzen',
      text: 'Bleifreier Kraftstoff und synthetisches Öl färben die Kerze nur langsam. Prüfe auch Kolbenboden und Abgastemperatur, und gehe immer nur einen Schritt magerer.',
    },
  ],
};
