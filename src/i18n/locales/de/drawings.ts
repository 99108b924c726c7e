export const drawings = {
  open: 'Zeichnung: {{subject}}',
  stamp: {
    title: 'Welcher Vergaser ist es?',
    picture: 'Der Vergaser von der Seite, mit vergrößerter Kennung am Gehäuse',
    model: {
      name: 'Das Modell',
      text: 'Suche „VHSB\u00a034“ seitlich am Gehäuse.',
    },
    letters: {
      name: 'Zwei Buchstaben, daneben eingeschlagen',
      text: 'XS ist der Evo-Vergaser. QD oder QS ist der ältere, der viel größere Düsen braucht.',
    },
    note: 'Die Buchstaben sind klein: Wische das Gehäuse ab und sieh auf beiden Seiten nach. Sie zählen, nicht das Alter des Motors, denn Vergaser werden getauscht.',
  },
  parts: {
    title: 'Die Teile und wo sie wirken',
    picture: 'Der Vergaser im Schnitt, mit sechs nummerierten Teilen',
    throttle: '{{from}}–{{to}}\u00a0% Gas',
    mainJet:
      'Hinter der großen Schraube unter der Schwimmerkammer, mit eingeprägter Größe. Größer ist fetter.',
    needle: 'Hängt am Clip im Schieber. Ihr Name, etwa K57, steht oben.',
    atomizer: 'Das Rohr, in dem die Nadel läuft. In einer Baureihe ist die höhere Zahl fetter.',
    idleJet: 'In der Schwimmerkammer, neben der Hauptdüse. Größer ist fetter.',
    airScrewTurns: 'Lässt Luft ins Leerlaufsystem. Hineingedreht ist fetter.',
    floatWeight: 'Sie bestimmen den Kraftstoffstand, ihr Gewicht steht darauf. Schwerer ist fetter.',
    note: 'Die Luft strömt von der Airbox, links, zum Motor. Jeder Balken zeigt, wo das Teil am meisten wirkt, von Standgas bis Vollgas.',
  },
  clip: {
    title: 'Die Kerben der Nadel',
    picture: 'Die fünf Kerben der Nadel, von oben gezählt, mit dem Clip in der dritten',
    top: {
      name: 'Oberste Kerbe: am magersten',
      text: 'Die Nadel hängt tief und lässt weniger Kraftstoff durch.',
    },
    middle: {
      name: 'Der Clip, hier in Kerbe 3',
      text: 'Zähle vom stumpfen Ende bis zur Kerbe, in der er sitzt.',
    },
    bottom: {
      name: 'Unterste Kerbe: am fettesten',
      text: 'Die Nadel hängt hoch und lässt mehr Kraftstoff durch.',
    },
    note: 'Die Nadel sitzt im Schieber, unter dem Vergaserdeckel. Manche Nadeln haben nur vier Kerben.',
  },
  airScrew: {
    title: 'Luftschraube: Umdrehungen zählen',
    picture: 'Der Vergaser von der Seite, mit seinen zwei nummerierten Schrauben',
    turnsPicture: 'Der Schlitz der Schraube: zu, eine halbe und eine ganze Umdrehung heraus',
    screw: {
      name: 'Die Luftschraube',
      text: 'Die kleine, zur Airbox hin.',
    },
    idleSpeed: {
      name: 'Nicht diese',
      text: 'Die große stellt das Standgas ein.',
    },
    close: {
      name: 'Sanft schließen',
      text: 'Drehe bei stehendem Motor im Uhrzeigersinn, bis sie gerade anliegt. Das ist 0. Kraft zerstört die Spitze.',
    },
    count: {
      name: 'Herausdrehen und zählen',
      text: 'Achte auf ein Ende des Schlitzes. Er sieht schon nach einer halben Umdrehung gleich aus.',
    },
    note: 'Die jetzige Stellung findest du so: Zähle beim Schließen mit und öffne wieder genauso weit.',
  },
  plug: {
    title: 'Kerzenbilder',
    lean: 'Weiß oder hellgrau, teils gesprenkelt. Baue vor der nächsten Fahrt eine größere Düse ein.',
    right: 'Hell- bis dunkelbraun und trocken.',
    rich: 'Schwarz und rußig oder nass.',
    note: 'Sieh dir den Keramikkegel direkt nach einer Vollgasfahrt an. Eine langsame Auslaufrunde färbt ihn dunkler und kann ein mageres Gemisch verdecken. Die Kerze ist heiß.',
  },
};
