import type { Topic } from '../topic';

export const spreadsheets: Topic = {
  title: 'Tabellen',
  sections: [
    {
      heading: 'Dein Logbuch importieren',
      text: 'Speichere es als „CSV UTF-8“, mit einer Zeile je Setup oder Lauf. Spalten werden an Name und Einheit erkannt, etwa „Hauptdüse“ oder „Temp (°F)“. Eine Zeile braucht eine Hauptdüse und eine Temperatur oder Luftdichte. Mit Kart und Urteil (mager, passt oder fett) wird sie ein Lauf, sonst ein Setup.',
    },
    {
      heading: 'Vor dem Import prüfen',
      text: 'Die App fragt nach, wenn Datum, Einheit, Motor, Vergaser oder Art des Luftdrucks zweideutig sind, denn falsch geraten hieße falsch bedüst. Sie listet jeden Wert auf, den sie ergänzen musste: Tippe darauf, um ihn zu ändern. Tippe auf eine Spalte, um zu sagen, was sie enthält. Unbekannte Spalten kommen in die Notizen.',
    },
    {
      heading: 'Fehlerhafte Zeilen',
      text: 'Sie werden mit Zeilennummer aufgelistet und ausgelassen. Korrigiere sie in deiner Tabelle und importiere die Datei erneut: Schon importierte Zeilen kommen nicht doppelt hinzu. Eine geänderte Zeile zählt als neue.',
    },
    {
      heading: 'Export',
      text: 'Wähle, wie deine Tabellenkalkulation Zahlen schreibt, damit sie die Datei richtig öffnet. Behalte die letzte Spalte: Mit ihr kommt die Datei exakt so zurück, wie sie war. Um alles auf ein anderes Handy zu bringen, erstelle stattdessen ein Backup.',
    },
  ],
};

export const sharing: Topic = {
  title: 'Ein Setup teilen',
  sections: [
    {
      heading: 'Senden',
      text: 'Lass die Kamera des anderen Handys den Code scannen oder sende den Link oder den Text. Das Setup reist im Link, ohne Server: Name, Motor, Teile, Kraftstoff, Luft, Streckenname, Rundenzeit und Topspeed. Deine Notizen bleiben bei dir.',
    },
    {
      heading: 'Empfangen',
      text: 'Öffne den Link. Öffnet er nicht deine App, kopiere ihn und füge ihn unter „Setup empfangen“ ein. Vor dem Speichern siehst du seine Kurve neben deiner eigenen.',
    },
    {
      heading: 'Vor dem Einbau',
      text: 'Keine zwei Motoren wollen genau dasselbe Gemisch, und die Luft hat sich seither geändert. Ein geteiltes Setup ersetzt nie deine Referenz und wird an deiner eigenen auf zu mageres Gemisch geprüft. Passe es an die heutige Luft an, beginne fett und prüfe das Kerzenbild.',
    },
  ],
};
