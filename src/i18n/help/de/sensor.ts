import type { Topic } from '../topic';

export const sensor: Topic = {
  title: 'Luftsensor',
  sections: [
    {
      heading: 'Auswählen',
      text: 'Wähle deinen Sensor einmal, in der Garage oder unter „Andere Wege“ bei Heute. Die App empfängt dann nur ihn, und nur im Vordergrund. Im Browser kann bei jedem Besuch ein Tipp auf „Sensor verbinden“ nötig sein.',
    },
    {
      heading: 'Immer im Schatten',
      text: 'Ein heißer Sensor ergibt eine magere Düse. Nach einem Sprung bleiben die Antworten bei der früheren Temperatur, bis er abkühlt oder du bestätigst. Wird er langsam warm oder ist er schon anfangs heiß, merkt die App das nicht.',
    },
    {
      heading: 'Der Ort',
      text: 'Ein Sensor, der den Druck misst, braucht keine Höhe. An einem neuen Tag, oder wenn der Druck nicht zur Strecke passt, fragt die App, wo du bist. Die Antworten warten nicht, aber Läufe haben bis dahin keine Strecke. Ohne Ort zählt ein plötzlicher Druckabfall erst, wenn du ihn bestätigst.',
    },
    {
      heading: 'Überschreiben',
      text: 'Eine getippte Temperatur ersetzt den Sensor für 3 Stunden oder bis du auf „Sensor nutzen“ tippst. Feuchte oder Druck ersetzen nur diesen Wert. Was dem Sensor fehlt, wird von vorhin übernommen oder geschätzt und markiert.',
    },
  ],
};

export const meterLog: Topic = {
  title: 'Kestrel-Log',
  sections: [
    {
      heading: 'Tag für Tag',
      text: 'Wähle Tag und Strecke. Je zehn Minuten bleibt ein Messwert, und ein zweiter Import fügt nichts hinzu. Die Uhr des Messgeräts muss wie die des Handys gehen.',
    },
    {
      heading: 'Läufe und heutige Luft',
      text: 'Ein Lauf ohne Luft bekommt den nächsten Messwert innerhalb von 30 Minuten, und die Vorschau nennt jede Antwort, die sich ändert. Ist der letzte Messwert keine 3 Stunden alt, wird er als heutige Luft angeboten.',
    },
  ],
};
