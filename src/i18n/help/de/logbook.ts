import type { Topic } from '../topic';

export const spreadsheets: Topic = {
  title: 'Tabellen',
  sections: [
    {
      heading: 'Dein Logbuch importieren',
      text: 'Wähle eine Arbeitsmappe (.xlsx) oder CSV-Datei mit einer Zeile je Lauf oder Setup. Spalten werden an Name und Einheit erkannt, etwa „Hauptdüse“ oder „Temp (°F)“. Jede Zeile braucht eine Hauptdüse. Hat das Blatt Urteile, wird eine Zeile mit Kart ein Lauf, auch ohne Luftwerte. Andere Zeilen werden Setups.',
    },
    {
      heading: 'Vor dem Import prüfen',
      text: 'Sieh dir die Uhrzeiten und die nassen Läufe an: Sie entscheiden, was deine Läufe lehren. Die App fragt nach, wenn etwas zweideutig ist, und merkt sich deine Antworten für diese Spalten. Tippe auf einen ergänzten Wert, um ihn zu ändern, oder auf eine Spalte, um zu sagen, was sie enthält. Unbekannte Spalten kommen in die Notizen. Fehlerhafte Zeilen werden aufgelistet und ausgelassen.',
    },
    {
      heading: 'Erneut importieren',
      text: 'Führe deine Tabelle einfach weiter. Nur neue Zeilen kommen hinzu, geänderte werden als Korrekturen angeboten, mit altem und neuem Wert. Was du in der App geändert oder gelöscht hast, bleibt so, wenn du es nicht anhakst.',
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
