import type { Topic } from '../topic';

export const weather: Topic = {
  title: 'Die heutige Luft',
  sections: [
    {
      heading: 'Was du eingibst',
      text: 'Die Temperatur im Schatten und die Höhe genügen: Bei echten Meldungen treffen sie die Düse in 99 von 100 Fällen auf eine Nummer genau. Eine Strecke kennt ihre Höhe, dort reicht also eine Zahl. Kalte Luft ist dichter und verlangt eine größere Düse.',
    },
    {
      heading: 'Feuchte und Druck',
      text: 'Gib sie ein, wenn du sie hast. Bleiben sie leer, gelten die Werte der letzten heutigen Messung an diesem Ort, sonst eine Schätzung: 50% und {{pressureHpa 1013}} auf Meereshöhe. Geschätzte Luft bleibt überall markiert, und die Düse wird vorsichtiger gerundet. Tippe in einem Setup auf „Leere Felder schätzen“.',
    },
    {
      heading: 'Vom Messgerät in der Box',
      text: 'Unter „Andere Wege“ kannst du statt der Luftfeuchte den Taupunkt angeben, oder nur die relative Luftdichte oder die Dichtehöhe. Messgeräte berechnen diese verschieden, also nimm für dein bewährtes Setup und für heute dasselbe.',
    },
    {
      heading: 'Was die Werte bedeuten',
      text: 'Die Luftdichte ist das Gewicht der feuchten Luft, und ihr folgt die Bedüsung. Die relative Luftdichte vergleicht sie mit {{airDensity 1.225}}. Die Dichtehöhe ist die Höhe, in der die Standardatmosphäre ebenso dicht ist, Feuchte eingerechnet. Die Trockenluftdichte lässt den Wasserdampf weg.',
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
      text: 'Den Druck vor Ort atmet der Motor: Ein Barometer oder Messgerät an der Strecke zeigt ihn, oft als Stationsdruck oder absoluten Druck. Wetterberichte, Handy-Apps und Flughafenmeldungen nennen den Druck auf Meereshöhe (QNH), der in jeder Höhe nahe {{pressureHpa 1013}} liegt.',
    },
    {
      heading: 'Warum das zählt',
      text: 'Auf {{altitudeM 1600}} sind {{pressureHpa 1011}} aus dem Wetterbericht etwa {{pressureHpa 833}} an der Strecke. Ein Wetterberichtswert, als Druck vor Ort eingegeben, läuft sehr fett. Ein Barometerwert, als Meereshöhe eingegeben, wird doppelt reduziert und läuft mager.',
    },
    {
      heading: 'Was die App tut',
      text: 'Über {{altitudeM 50}} fragt sie, ob der Druck aus einer Wetter-App oder von einem Gerät vor Ort stammt, und die Strecke merkt sich die Antwort. Eine Heimwetterstation oder Uhr, die auch am Berg etwa {{pressureHpa 1013}} zeigt, zählt als App. Sieht die Zahl nach der anderen Art aus, fragt sie nach. Lass den Druck im Zweifel leer.',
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
      text: 'Öffne, solange du Empfang hast, „Nächste Station“ und folge den zwei Schritten: Dein Browser lädt metars.cache.csv.gz vom Aviation Weather Center der NOAA, und du wählst diese Datei. Sie enthält die weltweiten Meldungen der letzten 90 Minuten. Von jeder Station bleibt die neueste.',
    },
    {
      heading: 'Wann einer Station nicht zu trauen ist',
      text: 'Eine Meldung, die älter als 3 Stunden oder über {{distanceKm 50}} entfernt ist, kannst du bewusst verwenden, und das Setup bleibt markiert. Ein Thermometer an der Strecke schlägt jede Station.',
    },
    {
      heading: 'Höhe',
      text: 'Der Druck der Station wird auf die Höhe deiner Strecke umgerechnet. Ohne Strecke bietet die App die Höhe des Handys an, die du korrigieren kannst: {{altitudeM 100}} sind etwa 1% Luftdichte. Liegt die Station oder das Handy mehr als {{altitudeM 200}} über oder unter deinem Ort, fragt sie, wo du bist.',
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
