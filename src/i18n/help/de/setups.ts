import type { Topic } from '../topic';

export const engine: Topic = {
  title: 'Motor und Kraftstoff',
  sections: [
    {
      heading: 'Evo oder älter',
      text: 'Lies die Buchstaben hinter „VHSB 34“: XS ist Evo, QD und QS sind älter. Ein Evo braucht etwa eine 130, der ältere etwa eine 165. Eine Evo-Düse im älteren Vergaser ist 40% zu mager.',
    },
    {
      heading: 'Drossel',
      text: 'Mini- und Micro-Motoren brauchen eine. Die Bedüsung ist nicht von einer Drossel auf eine andere übertragbar.',
    },
    {
      heading: 'Kraftstoff und Öl',
      text: 'Tankstellenbenzin wiegt etwa 0,75 g/ml. Öl meint die Mischung: 1:50 sind 2%, und mehr Öl läuft magerer. Gib bei Getrenntschmierung 0 ein.',
    },
    {
      heading: 'Ethanol',
      text: 'E10 läuft etwa 4% magerer als Benzin ohne Ethanol, also zwei bis drei Düsengrößen. Andere Werte wählen hier einen anderen Kraftstoff; korrigieren oder benennen kannst du ihn in der Garage.',
    },
  ],
};

export const carburetor: Topic = {
  title: 'Vergaser',
  sections: [
    {
      heading: 'Oberer Bereich',
      text: 'Die Hauptdüse bestimmt Vollgas. Eine größere Zahl ist fetter.',
    },
    {
      heading: 'Mittlerer Bereich',
      text: 'Zähle die Clipkerben von oben: 1 ist die magerste. Eine dünnere Nadel oder ein weiteres Mischrohr (Nadeldüse) ist fetter. Schwerere Schwimmer fetten alles unter Dreiviertelgas an.',
    },
    {
      heading: 'Unterer Bereich',
      text: 'Zähle die Umdrehungen der Luftschraube heraus, ab leicht geschlossen. Weniger Umdrehungen sind fetter, ebenso eine größere Leerlaufdüse.',
    },
    {
      heading: 'Ein Teil, das nicht gelistet ist',
      text: 'Die Listen zeigen, was erlaubt und als vorhanden markiert ist. „Andere…“ nimmt alles an und warnt, wenn es nicht regelkonform ist.',
    },
  ],
};

export const track: Topic = {
  title: 'Strecke',
  sections: [
    {
      heading: 'Optional',
      text: 'Eine neue Strecke behält die Höhe und Länge, die du hier angibst. Danach ändern sie sich nur, wenn du die Strecke bearbeitest.',
    },
    {
      heading: 'Länge, Rundenzeit und Tempo',
      text: 'Sie dienen deinen Aufzeichnungen und ergeben das Durchschnittstempo. Die Düse ändern sie nicht. Gib eine Runde als 62,35 oder 1:02,35 ein.',
    },
  ],
};

export const review: Topic = {
  title: 'Prüfen und empfehlen',
  sections: [
    {
      heading: 'Speichern oder empfehlen',
      text: '„So speichern“ behält deine Bedüsung und hält fest, was du gefahren bist. „Empfehlen“ berechnet die Bedüsung für diese Luft, die du annehmen oder ändern kannst.',
    },
    {
      heading: 'Wovon die Empfehlung ausgeht',
      text: 'Vom letzten Nachweis des Motors, sonst von deiner Referenz für diesen Motor, sonst von der Basis. Haben mehrere Karts diesen Motor, wählst du eines oder keines.',
    },
    {
      heading: 'Die gewählte Düse',
      text: 'Die nächstliegende, die du hast, aber nie eine, die über 3% zu mager ist. Passt keine, nennt die App die Düse, die du besorgen solltest.',
    },
  ],
};

export const setup: Topic = {
  title: 'Ein Setup',
  sections: [
    {
      heading: 'Gegenüber der Referenz',
      text: 'Die Kurve und die drei Prozentwerte zeigen, wie viel fetter oder magerer dieses Setup läuft, jedes in seiner eigenen Luft.',
    },
    {
      heading: 'Magerwarnungen',
      text: 'Achtung gilt ab 3% zu mager, Gefahr ab 6%, gemessen am Bewährten für diesen Motor. Gegen eine Basis, die absichtlich fett ist, beginnen sie bei 12%. Ein Gemisch, das schon zu mager lief, wird immer markiert.',
    },
    {
      heading: 'Änderungen',
      text: 'Jede Änderung zeigt ihre Wirkung in dem Bereich, der sich am meisten bewegt hat, neben dem Abstand zur Referenz vorher und nachher.',
    },
    {
      heading: 'Ein bewährtes Setup ändern',
      text: 'Die App fragt nach dem Grund. Bei einem Tippfehler wird auch der Nachweis korrigiert. Probierst du etwas aus, gehen Antworten vom Bewährten aus, bis du die neuen Werte bestätigst.',
    },
  ],
};

export const adapt: Topic = {
  title: 'An heute anpassen',
  sections: [
    {
      heading: 'Was es tut',
      text: 'Gib die heutige Luft ein, und du erhältst die Bedüsung, die das Gemisch dieses Setups hält. Sie wird als neues Setup gespeichert, und das alte bleibt.',
    },
    {
      heading: 'Was sich ändert',
      text: 'Zuerst die Hauptdüse. Der Clip wandert etwa je 5% Luftdichte um eine Kerbe, die Luftschraube höchstens um eine halbe Umdrehung.',
    },
    {
      heading: 'Kein Abdriften',
      text: 'Zehnmal anpassen ergibt dasselbe wie einmal. Bei einem Teil, das du selbst geändert hast, wird von deiner Änderung aus weitergerechnet.',
    },
  ],
};

export const compare: Topic = {
  title: 'Vergleich',
  sections: [
    {
      heading: 'So liest du ihn',
      text: 'Wähle Setups, um sie über die Referenz zu zeichnen. Die Tabelle markiert abweichende Werte und nennt den Unterschied in jedem Gasbereich.',
    },
    {
      heading: 'Gemisch, nicht Düsengröße',
      text: 'Jedes Setup wird in seiner eigenen Luft gezeichnet, daher können zwei verschiedene Düsen dieselbe Linie ergeben. Jeder Motor wird an seiner eigenen Basisbedüsung gemessen.',
    },
  ],
};

export const startingJet: Topic = {
  title: 'Eine Düse zum Start',
  sections: [
    {
      heading: 'Was nötig ist',
      text: 'Dein Motor, die Temperatur und die Höhe. Luftfeuchte und Luftdruck werden angenommen, bis du sie eingibst.',
    },
    {
      heading: 'Absichtlich fett',
      text: 'Ohne Bewährtes für diesen Motor ist die Düse eine vorsichtige Schätzung. Beim Rotax Max speicherst du sie, indem du den Vergaser nennst, denn eine Evo-Düse ließe den älteren fressen.',
    },
    {
      heading: 'Dann ausprobieren',
      text: 'Speichere sie, baue sie ein und lege mit der Taste, die dann erscheint, dein Kart oder Motorrad an. Sag nach dem Lauf unter Heute, ob es mager, richtig oder fett war.',
    },
  ],
};
