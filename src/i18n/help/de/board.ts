import type { Topic } from '../topic';

export const board: Topic = {
  title: 'Teamtafel und Karts',
  sections: [
    {
      heading: 'Zwischen den Läufen',
      text: 'Gib die Luft einmal ein. Bei jedem Kart steht „Einbauen“ oder „Lassen“, dazu jede Änderung an Clip oder Luftschraube. Tippe auf „Eingebaut“, wenn die Teile drin sind, damit die App weiß, was in jedem Kart steckt. Ohne Karts antwortet die Tafel für deine Referenz.',
    },
    {
      heading: 'Nach einem Lauf',
      text: 'Tippe auf „Mager“, „Passt“ oder „Fett“. Die Luft und die eingebaute Bedüsung werden mitgespeichert. Öffne das Kart, um Rundenzeit, Temperaturen oder Kerzenbild zu ergänzen oder einen Lauf zu korrigieren.',
    },
    {
      heading: 'Lernen',
      text: 'Urteile aus Trockenläufen ergeben eine Schätzung des Gemischs, das der Motor will. Nimm sie als Ziel, dann nähern sich die Empfehlungen um höchstens 3,5% magerer je Schritt. Sie kehren nie zu einem als mager markierten Gemisch zurück, außer spätere Läufe sprechen dafür. Aus der Rundenzeit wird nichts gelernt.',
    },
  ],
};
