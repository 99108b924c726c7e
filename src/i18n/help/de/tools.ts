import type { Topic } from '../topic';

export const jetChart: Topic = {
  title: 'Düsentabelle',
  sections: [
    {
      heading: 'So liest du sie',
      text: 'Suche links die Temperatur und oben den Druck oder die Höhe. Das Feld nennt die Hauptdüse, aus denen, die du hast, und den Clip. Es gelten die angegebene Luftfeuchte und der angegebene Kraftstoff.',
    },
    {
      heading: 'Druck oder Höhe',
      text: 'Nimm den Druck an einer Strecke und die Höhe, um eine Reise zu planen. Die Drücke sind von derselben Art wie deine Messung: vor Ort oder auf Meereshöhe.',
    },
    {
      heading: 'Die Boxenkarte',
      text: 'Teile sie, um eine Seite für den Deckel der Werkzeugkiste zu drucken. Nimm zwischen zwei Feldern die größere Düse.',
    },
  ],
};

export const parts: Topic = {
  title: 'Teile und Regeln',
  sections: [
    {
      heading: 'Was du hast',
      text: 'Schalte aus, was nicht in deinem Kasten liegt. Auswahllisten, Empfehlungen und Düsentabellen nutzen dann nur den Rest.',
    },
    {
      heading: 'Rotax Max Challenge',
      text: 'Nadel, Mischrohr, Leerlaufdüse und Schwimmer sind vorgeschrieben. Hauptdüse, Clip und Luftschraube sind frei. Die Listen sind ungeprüft und ändern sich je nach Jahr und Land: Prüfe dein Reglement und passe sie an.',
    },
    {
      heading: 'Andere Klassen',
      text: 'Der Supermax steht in keiner uns bekannten Klassenliste und nutzt daher die Senior-Listen. Für Aprilia-Motoren gibt es keine Regeln.',
    },
  ],
};

export const preferences: Topic = {
  title: 'Einstellungen',
  sections: [
    {
      heading: 'Einheiten',
      text: 'Sie ändern nur, was du eingibst und siehst. Gespeicherte Setups bleiben, wie sie sind.',
    },
    {
      heading: 'Standardmotor',
      text: 'Neue Setups beginnen mit ihm. Ohne ihn beginnen sie mit dem Motor deiner Referenz.',
    },
    {
      heading: 'Korrekturregel',
      text: 'Sie bestimmt, wie weit die Düse der Luft folgt. Bleib bei Venturi, solange deine Aufzeichnungen nichts anderes sagen. Ein Wechsel zeichnet alle Kurven neu, ändert aber keine gespeicherte Düse.',
    },
  ],
};
