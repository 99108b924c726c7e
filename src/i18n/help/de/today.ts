import type { Topic } from '../topic';

export const today: Topic = {
  title: 'Heute',
  sections: [
    {
      heading: 'Ort und Luft',
      text: 'Wähle deine Strecke oder gib eine Höhe ein, dann die Temperatur. Feuchte und Druck werden von vorhin übernommen oder angenommen und sind so markiert; gib sie ein, wenn du sie hast. Bestätige an einem neuen Tag, dass du noch dort bist. Ein anderer Ort braucht seine eigene Luft.',
    },
    {
      heading: 'Einbauen oder Lassen',
      text: 'Bei jedem Kart oder Motorrad steht „Einbauen“ oder „Lassen“, dazu jedes weitere Teil, das zu ändern ist. Eine Düse bleibt, solange sie zwischen 1% mager und 2% fett liegt. Tippe auf „Eingebaut“, wenn die Teile drin sind, damit die App weiß, was wo steckt. Ohne Kart gilt die Antwort für deine Referenz.',
    },
    {
      heading: 'Nach einem Lauf',
      text: 'Tippe auf „Mager“, „Passt“ oder „Fett“. Der Lauf wird mit den eingebauten Teilen und der heutigen Luft gespeichert, oder ohne Luft, wenn der Messwert über 3 Stunden alt ist. Nur „Mager“ behält einen alten Messwert. „Turn notieren“ speichert für jedes Kart einen Lauf ohne Urteil. Schalte bei Regen „Nass“ ein: Ein Regenlauf kann den Rat fetter machen, nie magerer.',
    },
    {
      heading: 'Die Karte',
      text: 'Tippe auf eine Antwort für die beste Düse, eine Testdüse eine Größe daneben, die Temperatur, bei der die Düse wechselt, und den Rechenweg.',
    },
  ],
};

export const tracks: Topic = {
  title: 'Strecken',
  sections: [
    {
      heading: 'Höhe',
      text: 'Eine Strecke behält ihre Höhe; nur das Bearbeiten der Strecke ändert sie. Dein Standort kann sie vorschlagen. Nach einer Änderung fragt „Heute“ neu nach der Luft.',
    },
    {
      heading: 'Länge',
      text: 'Mit der Länge ergibt eine Rundenzeit ein mittleres Tempo. Auf die Düse wirkt sie nicht.',
    },
    {
      heading: 'Verbinden und löschen',
      text: 'Gib einer Strecke den Namen einer anderen, um beide zu verbinden. Beim Löschen einer Strecke bleiben ihre Setups und Läufe erhalten.',
    },
  ],
};
