import type { Topic } from '../topic';

export const loggerFiles: Topic = {
  title: 'Logger-Dateien',
  sections: [
    {
      heading: 'Welche Dateien',
      text: 'Exportiere jeden Lauf aus AiM Race Studio oder der Alfano-App als CSV und wähle alle auf einmal. Benenne Alfano-Dateien nicht um: Datum und Fahrer stehen nur im Namen. Ein Lauf erhält Runden, beste Runde, Höchsttempo, Höchstdrehzahl, Abgas- und Wassertemperatur und Laufzeit. Messpunkte und Positionen werden nicht gespeichert.',
    },
    {
      heading: 'Kart und Lauf',
      text: 'Eine Datei kommt zu dem Kart, das ihr Fahrzeug oder Fahrer nennt, und zu dem Lauf, der bis 30 Minuten vor oder nach der Fahrt notiert wurde. Fehlt er, legt sie einen an, mit den Teilen von damals. Unklares wird einmal gefragt und auf diesem Gerät gemerkt.',
    },
    {
      heading: 'Eine falsche Antwort',
      text: 'Tippe bei einer Datei auf den Stift, um Kart, Lauf, Einheiten oder Fühler zu ändern. Ist sie schon importiert, wähle sie erneut: Ihre Werte werden verschoben oder korrigiert, nichts wird doppelt.',
    },
  ],
};
