export const install = {
  title: 'Zum Home-Bildschirm hinzufügen',
  whyFirst:
    'Mach das, bevor du etwas eingibst. Im Browser können deine Daten nach sieben Tagen ohne Besuch gelöscht werden. Auf dem Home-Bildschirm bleiben sie erhalten.',
  whyMove:
    'Im Browser können deine Daten nach sieben Tagen ohne Besuch gelöscht werden. Auf dem Home-Bildschirm bleiben sie erhalten, aber die App startet dort leer. Nimm also ein Backup mit.',
  step: {
    backUp: 'Erstelle ein Backup und wähle „In Dateien sichern“.',
    add: 'Tippe im Menü des Browsers auf „Teilen“, dann auf „Zum Home-Bildschirm“.',
    open: 'Öffne Carb Tuner ab jetzt über sein Symbol.',
    restore: 'Öffne Carb Tuner über sein Symbol und spiele diese Datei ein.',
  },
  already: 'Schon hinzugefügt? Nimm das Symbol: Was du dort eingegeben hast, erscheint hier nicht.',
  later: 'Nicht jetzt',
  bringTitle: 'Nimm deine Daten mit',
  bringText:
    'Auf dem Home-Bildschirm startet Carb Tuner leer. Was du im Browser eingegeben hast, ist noch dort: Erstelle dort ein Backup und spiele es hier ein.',
  fresh: 'Nichts mitzunehmen',
};
