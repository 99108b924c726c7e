import type { Topic } from '../topic';

export const weather: Topic = {
  title: 'Die heutige Luft',
  sections: [
    {
      heading: 'Was du eingibst',
      text: 'Temperatur, Luftfeuchte und Luftdruck, an der Strecke im Schatten gemessen, und die Höhe der Strecke. Eine Strecke merkt sich ihre Höhe, sodass dort beim nächsten Mal drei Zahlen genügen. Kalte oder trockene Luft und hoher Druck bedeuten dichtere Luft und verlangen eine größere Düse.',
    },
    {
      heading: 'Vom Messgerät in der Box',
      text: 'Unter „Andere Wege“ kannst du statt der Luftfeuchte den Taupunkt angeben, oder nur die relative Luftdichte oder die Dichtehöhe. Messgeräte berechnen diese verschieden, also nimm für dein bewährtes Setup und für heute dasselbe.',
    },
    {
      heading: 'Was die Werte bedeuten',
      text: 'Die Luftdichte ist das Gewicht der feuchten Luft, und ihr folgt die Bedüsung. Die relative Luftdichte vergleicht sie mit 1,225 kg/m³. Die Dichtehöhe ist die Höhe, in der die Standardatmosphäre ebenso dicht ist, Feuchte eingerechnet. Die Trockenluftdichte lässt den Wasserdampf weg.',
    },
    {
      heading: 'Eingabe',
      text: 'Komma und Punkt gehen beide, und die Taste ± ergibt ein Minus. Sieht eine Zahl nach einer anderen Einheit aus, etwa 29,92 für inHg, bietet eine Taste das Umrechnen an. Umgerechnet wird erst, wenn du darauf tippst.',
    },
  ],
};

export const pressureKinds: Topic = {
  title: 'Druck vor Ort oder auf Meereshöhe',
  sections: [
    {
      heading: 'Zwei Arten',
      text: 'Den Druck vor Ort atmet der Motor: Ein Barometer oder Messgerät an der Strecke zeigt ihn, oft als Stationsdruck oder absoluten Druck. Wetterberichte, Handy-Apps und Flughafenmeldungen nennen den Druck auf Meereshöhe (QNH), der in jeder Höhe nahe 1013 hPa liegt.',
    },
    {
      heading: 'Warum das zählt',
      text: 'Auf 1600 m sind 1011 hPa aus dem Wetterbericht etwa 833 hPa an der Strecke. Ein Wetterberichtswert, als Druck vor Ort eingegeben, läuft sehr fett. Ein Barometerwert, als Meereshöhe eingegeben, wird doppelt reduziert und läuft mager.',
    },
    {
      heading: 'Was die App tut',
      text: 'Über 50 m fragt sie, welche Art du eingegeben hast, und die Strecke merkt sich die Antwort. Sieht die Zahl nach der anderen Art aus, hält sie an und bietet die Korrektur an. Weiter unten unterscheiden sich beide kaum.',
    },
  ],
};

export const stations: Topic = {
  title: 'Wetterstationen',
  sections: [
    {
      heading: 'Woher die Meldungen kommen',
      text: 'Die App ruft keinen Wetterdienst auf, und dein Standort bleibt auf dem Gerät. Sie durchsucht die mitgelieferten Flughafenmeldungen und alle, die du importierst. Die mitgelieferten sind so alt wie die App oder ein erfundenes Beispiel, das als solches gekennzeichnet ist.',
    },
    {
      heading: 'Aktuelle Meldungen holen',
      text: 'Lade, solange du Empfang hast, im Browser aviationweather.gov/data/cache/metars.cache.csv.gz herunter. Die Datei ist klein und enthält die weltweiten Meldungen der letzten 90 Minuten vom Aviation Weather Center der NOAA. Tippe dann auf „Messwerte importieren“ und wähle sie. Von jeder Station bleibt die neueste Meldung.',
    },
    {
      heading: 'Wann einer Station nicht zu trauen ist',
      text: 'Eine Meldung, die älter als 3 Stunden oder über 50 km entfernt ist, kannst du bewusst verwenden, und das Setup bleibt markiert. Ein Thermometer an der Strecke schlägt jede Station.',
    },
    {
      heading: 'Höhe',
      text: 'Der Druck der Station wird auf die Höhe der Strecke umgerechnet. Die App bevorzugt die Höhe deines Handys, die um zig Meter danebenliegen kann. Korrigiere sie, wenn du es besser weißt: 100 m sind etwa 1% Luftdichte.',
    },
  ],
};

export const metar: Topic = {
  title: 'Ein METAR einfügen',
  sections: [
    {
      heading: 'Was das ist',
      text: 'Die Wettermeldung eines Flughafens, eine Zeile, die stündlich oder halbstündlich erneuert wird. Suche im Web nach METAR und deinem nächsten Flughafen, oder lass sie dir von jemandem mit Empfang schicken.',
    },
    {
      heading: 'Was gelesen wird',
      text: 'In „LIPO 221450Z 15004KT 9999 29/13 Q1013“ ist 221450Z der 22. um 14:50 UTC, 29/13 sind Temperatur und Taupunkt in °C, und Q1013 ist der Druck auf Meereshöhe. M heißt minus, und A2992 sind 29,92 inHg.',
    },
    {
      heading: 'Was du ergänzt',
      text: 'Die Höhe deiner Strecke, nicht die des Flughafens, und alles, was der Meldung fehlt. Füge immer nur eine Meldung ein.',
    },
  ],
};
