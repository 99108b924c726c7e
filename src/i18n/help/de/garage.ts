import type { Topic } from '../topic';

export const garage: Topic = {
  title: 'Garage',
  sections: [
    {
      heading: 'Kart oder Motorrad hinzufügen',
      text: 'Wähle den Motor und gib an, welche Hauptdüse drin ist. Lief sie gut, nenne Temperatur und Höhe jenes Tages: Davon geht dann jede Antwort aus. Weißt du es nicht, gilt deine Referenz oder die Basis, die absichtlich fett ist.',
    },
    {
      heading: 'Ersatzmotoren',
      text: 'Den ersten fügst du über das Menü auf der Seite eines Karts hinzu. Ein Motor nimmt Düsen, Nachweise und Läufe in jedes Kart mit. Ein stillgelegter Motor behält seine Geschichte.',
    },
    {
      heading: 'Zu wenige einer Größe',
      text: 'Zähle deine Hauptdüsen unter Teile, auch die eingebauten. Heute und die Packliste melden dann, wenn mehr Karts eine Größe brauchen, als du hast, und nennen die nächste freie fettere.',
    },
  ],
};

export const kart: Topic = {
  title: 'Ein Kart und sein Motor',
  sections: [
    {
      heading: 'Was eingebaut ist',
      text: 'Halte es aktuell: Läufe werden mit diesen Teilen notiert, und der Rat, nichts zu ändern, meint sie.',
    },
    {
      heading: 'Nachweise',
      text: 'Ein Nachweis besagt, dass eine Bedüsung mit einem Kraftstoff bei einer Luft passte. Der neueste zählt. Verwirfst du ihn, zählt wieder der davor.',
    },
    {
      heading: 'Die Schätzung',
      text: 'Deine Urteile über Trockenläufe deuten auf eine Düsengröße. Übernimmst du die Schätzung, wird sie zum Nachweis. Sie geht höchstens etwa zwei Größen unter den letzten Lauf und nie auf ein Gemisch, das mager lief.',
    },
    {
      heading: 'Der Motor',
      text: 'Die Laufzeit summiert die Läufe mit Dauer seit der letzten Revision. Schieber, Auspuff, Airbox und Zündkerze gehen in keine Formel ein, doch nach einem Wechsel gibt es bis zum nächsten Nachweis einen Hinweis.',
    },
  ],
};

export const fuels: Topic = {
  title: 'Kraftstoffe',
  sections: [
    {
      heading: 'Kraftstoff wechseln',
      text: 'Stellst du ein Kart oder das Team auf anderen Kraftstoff um, ändern sich die Düsen ab jetzt. Frühere Läufe und Nachweise behalten ihren Kraftstoff.',
    },
    {
      heading: 'Kraftstoff korrigieren',
      text: 'Wer seine Werte bearbeitet, sagt damit, dass sie schon immer falsch waren, und korrigiert alles, was damit lief. Vorher siehst du, welche Antworten sich ändern.',
    },
    {
      heading: 'Ethanol',
      text: 'E10 läuft etwa 4% magerer als E0, bei einer 130 fast drei Größen. Ein Kraftstoff ohne Angabe zählt als E0.',
    },
  ],
};
