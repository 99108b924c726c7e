import type { Topic } from '../topic';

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
