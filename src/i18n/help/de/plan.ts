import type { Topic } from '../topic';

export const jetChart: Topic = {
  title: 'Düsentabelle',
  sections: [
    {
      heading: 'So liest du sie',
      text: 'Jedes Feld nennt Hauptdüse und Clip für seine Luft. Das gelbe ist das heutige. In der Tabelle eines Karts kann die eingebaute Düse in jedem umrahmten Feld bleiben. Nimm zwischen zwei Feldern die größere Düse.',
    },
    {
      heading: 'Druck oder Höhe',
      text: 'Nimm an einer Strecke den Druck: Er ist von derselben Art wie deine Messung, vor Ort oder auf Meereshöhe. Die Höhe reicht bis {{altitudeM 4000}}. Hast du nur eine Dichte eingegeben, folgt die Tabelle dieser.',
    },
    {
      heading: 'Die Boxenkarte',
      text: 'Teile sie, um eine Seite für den Deckel der Werkzeugkiste zu drucken. Sie nennt auch die Luftschraube und die Düsen zum Einpacken.',
    },
  ],
};

export const plan: Topic = {
  title: 'Tag oder Tour planen',
  sections: [
    {
      heading: 'Tag an der Strecke',
      text: 'Wähle die Strecke und gib Tiefst- und Höchstwert der Vorhersage ein. Jedes Kart startet mit der Düse für die kälteste Stunde. Mit der Wärme wird sie nur fetter, also ist sie den ganzen Tag sicher. Ein Wechsel lohnt, wo Heute nicht mehr Lassen sagen würde.',
    },
    {
      heading: 'Tour',
      text: 'Gib für ein Motorrad statt der Strecke den tiefsten und den höchsten Punkt an. Die Düse gilt für den tiefsten Punkt zur kältesten Stunde. Baust du bergauf eine kleinere ein, wechsle bergab auf derselben Höhe zurück: Im Tal ist sie mager.',
    },
    {
      heading: 'Was du einpackst',
      text: 'Die Liste für einen Tag nennt jede Größe, die Heute in dieser Luft verlangen könnte, einmal je Kart, das sie brauchen kann, eingebaute Düsen mitgezählt. Die Boxenkarte bringt den ganzen Plan auf eine Seite. Ein Plan ändert nie den heutigen Ort oder die heutige Luft.',
    },
  ],
};

export const symptoms: Topic = {
  title: 'So geht die Fehlersuche',
  sections: [
    {
      heading: 'Wo und wie',
      text: 'Sag, wo der Motor schlecht läuft und was er tut. Langsame Kurven deuten auf die Luftschraube, Teillast auf den Clip und die Gerade auf die Hauptdüse.',
    },
    {
      heading: 'Schritt für Schritt',
      text: 'Die Fehlersuche schlägt einen Schritt vom Eingebauten aus vor und warnt, wenn der Motor dann mager wäre. Tippe danach auf Eingebaut und fahre erneut, bevor du weitergehst.',
    },
    {
      heading: 'Wenn es nicht die Bedüsung ist',
      text: 'Ändert ein Schritt nichts, baue zurück und gehe die anderen Ursachen durch, die die Fehlersuche nennt.',
    },
  ],
};
