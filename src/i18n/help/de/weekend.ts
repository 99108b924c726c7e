import type { Topic } from '../topic';

export const logbook: Topic = {
  title: 'Logbuch',
  sections: [
    {
      heading: 'Wochenenden',
      text: 'Läufe auf einer Strecke an Tagen in Folge ergeben ein Wochenende. Du musst nichts anlegen. Der Filter zeigt nur ein Kart oder eine Strecke.',
    },
    {
      heading: 'Einen Lauf nachtragen',
      text: 'Nenne Kart, Zeit und Strecke. Der Lauf übernimmt, was damals eingebaut war, Übersetzung und Reifen von zuvor und die nächste Messung an dieser Strecke innerhalb von 3 Stunden.',
    },
    {
      heading: 'Ein zweites Handy',
      text: 'Öffne ein Wochenende, tippe auf Teilen und dann auf Dieses Wochenende senden. Gib die Datei per AirDrop, Quick Share oder Bluetooth weiter, das geht ohne Empfang. Auf dem anderen Handy zeigt Wochenende empfangen vorab, was sich ändert.',
    },
  ],
};

export const weekend: Topic = {
  title: 'Ein Wochenende',
  sections: [
    {
      heading: 'Die Tabelle',
      text: 'Jede Zeile ist ein Turn: die Karts, die innerhalb einer Stunde draußen waren. Ein Lauf zeigt Düse, Urteil und beste Runde. Darunter stellt das Diagramm die Düsen der Luft gegenüber.',
    },
    {
      heading: 'Werte für das ganze Team',
      text: 'Tippe auf die Uhrzeit eines Turns und wähle eine Spalte. Die Taste Weiter führt von Kart zu Kart und dann zur nächsten Spalte. Übersetzung und Reifen gelten für später notierte Läufe weiter.',
    },
    {
      heading: 'Düsentests',
      text: 'Ein Tag, an dem ein Kart mehrere Düsen fuhr, lässt sich vergleichen. Die Streuung misst, wie weit die Runden eines Laufs im Mittel abweichen, ohne die über 7% langsameren. Ein kleinerer Abstand kann Zufall sein, und wachsender Grip lässt jede spätere Düse schneller wirken.',
    },
  ],
};

export const run: Topic = {
  title: 'Ein Lauf',
  sections: [
    {
      heading: 'Was er braucht',
      text: 'Nur Zeit und Teile. Urteil, Werte und Luft sind freiwillig, und erneutes Tippen nimmt eine Wahl zurück. Der Rat lernt aus einem Lauf mit Urteil und echter Luft. Eine Korrektur ändert sonst nichts.',
    },
    {
      heading: 'War es mager?',
      text: 'Es wird nachgefragt, wenn das Abgas über der Grenze des Motors lag, weit über seiner üblichen Spitze oder deutlich unter der einer fetteren Düse am selben Tag. Die Schwellen sind Ermessen. Bis du antwortest, macht der Lauf keinen Rat magerer und hebt keine Magermarke auf. Sieh dir erst Kerze und Kolben an.',
    },
    {
      heading: 'Bei Nässe',
      text: 'Ist Nass an, zeigt Heute die letzten nassen Läufe jedes Karts, und dein Team kann einen eigenen Zuschlag setzen. Er kann nur fetter sein und beginnt bei null.',
    },
  ],
};
