export const air = {
  nearestStation: 'Estación cercana',
  noConnection: 'Sin conexión',
  otherWays: 'Otras formas',
  meterShows: 'Qué muestra tu medidor',
  pickTrack: 'Elegir circuito',
  atTrack: 'Circuito: {{name}}',
  earlier: 'Usar el aire de {{age}}',
  relativeHint: '100% es aire seco a 15 °C y 1013,25 hPa. Usa siempre el mismo medidor.',
  densityAltitudeHint: 'Con la humedad incluida. Usa siempre el mismo medidor.',
  dewPointAbove: 'El punto de rocío no puede superar la temperatura.',
  pressure: {
    kindMissing: 'Elige qué tipo de presión es.',
    kindHint: 'Local es un barómetro en el circuito. A nivel del mar es una previsión o una app.',
    atTrack: 'A esta altitud son {{pressure}} en el circuito.',
    unusual: 'Son {{pressure}} a nivel del mar, algo poco habitual. Revisa la presión y la altitud.',
    looksLike: {
      local: '{{pressure}} parece de un barómetro en el circuito, no una presión a nivel del mar.',
      seaLevel:
        '{{pressure}} parece una presión a nivel del mar, no lo que marca un barómetro a {{altitude}}.',
    },
    useAs: { local: 'Usar como presión local', seaLevel: 'Usar como nivel del mar' },
    keepAs: { local: 'Sí que es local', seaLevel: 'Sí que es a nivel del mar' },
    outOfRange: 'A nivel del mar son {{pressure}}. Debe estar entre {{min}} y {{max}}.',
  },
  metar: {
    paste: 'Pegar un METAR',
    label: 'METAR',
    hint: 'Un parte de aeropuerto, como LIPO 221450Z 15004KT 9999 29/13 Q1013',
    use: 'Usar este parte',
    lacks: {
      temperatureC: 'El parte no trae temperatura. Escríbela.',
      humidityPct: 'El parte no trae un punto de rocío válido. Escribe la humedad.',
      pressureHpa: 'El parte no trae presión a nivel del mar (QNH). Escribe la presión.',
      altitudeM: 'Un METAR no trae altitud. Escribe la del circuito.',
    },
    refused: {
      tooLong: 'Este texto es demasiado largo para un METAR. Pega un solo parte.',
      notAReport: 'Esto no es un METAR. Un parte empieza por estación y hora, como LIPO 221450Z.',
      forecast: 'Esto es un pronóstico (TAF). Pega el METAR.',
      severalReports: 'Hay más de un parte. Pega solo el que quieras.',
      noValues: 'Este parte no trae temperatura ni presión. Prueba otra estación.',
    },
  },
  import: {
    action: 'Importar observaciones',
    busy: 'Importando…',
    done: 'Estaciones importadas: {{kept}}. Filas inservibles o repetidas: {{dropped}}.',
    failed: 'No se ha importado nada',
    refused: {
      tooLarge: 'El archivo supera los {{megabytes}} MB, comprimido o no.',
      tooManyRows: 'El archivo tiene más de {{rows}} filas.',
      damaged: 'El archivo está incompleto o dañado. Descárgalo de nuevo.',
      notObservations:
        'No es un archivo de observaciones. Elige metars.cache.csv.gz de la NOAA, tal como se descargó.',
      noneUsable:
        'Ningún parte del archivo tiene posición, altitud, hora, temperatura, humedad y presión válidas.',
      unreadable: 'No se pudo abrir el archivo. Guárdalo en este dispositivo y reinténtalo.',
    },
  },
  values: {
    localPressure: 'Presión local',
    dryAirDensity: 'Densidad del aire seco',
    summary: '{{temperature}} · {{humidity}} · {{pressure}} local',
    densitySummary: '{{relative}} de densidad relativa',
  },
  source: {
    manual: 'Escrito a mano',
    meter: 'Copiado de un medidor',
    station: '{{name}}, a {{distance}}',
    metar: 'METAR de {{name}}',
    withAge: '{{source}} · {{age}}',
  },
  caveatTag: { stale: 'lectura antigua', sample: 'datos de muestra', distant: 'estación lejana' },
  caveat: {
    stale: 'Este aire tenía más de {{hours}} horas cuando se eligió.',
    sample: 'Este aire es una muestra inventada. No carbures con él.',
    distant: 'Este aire es de una estación demasiado lejana para el circuito.',
  },
  sheet: {
    locating: 'Buscando la estación más cercana…',
    use: 'Usar este aire',
    useAnyway: 'Usarlo igualmente',
    typeInstead: 'Escribir el aire',
    retry: 'Reintentar',
    openSettings: 'Abrir ajustes',
    denied: {
      title: 'Ubicación no permitida',
      text: 'Hace falta tu posición para encontrar una estación, y nunca sale de este dispositivo. Permite la ubicación en los ajustes del móvil o del navegador, o escribe el aire.',
    },
    unavailable: {
      title: 'No se encontró la posición',
      text: 'Comprueba que la ubicación está activada, sal al exterior y reinténtalo, o escribe el aire.',
    },
    noData: {
      title: 'Datos meteorológicos no disponibles',
      text: 'No se pudieron leer las estaciones. Importa observaciones o escribe el aire.',
    },
    caveat: {
      distant: {
        title: 'No hay estación cercana',
        text: '{{name}} está a {{distance}}. A más de {{limit}} el aire puede ser muy distinto.',
      },
      stale: {
        title: 'Parte antiguo',
        text: 'Es de {{age}}. El aire puede cambiar un punto de chiclé en {{hours}} horas.',
      },
      sample: {
        title: 'Datos de muestra',
        text: 'Estos valores son inventados. Importa observaciones para tener datos reales.',
      },
    },
    thisOneDistant: 'Estación lejana',
    station: 'A {{distance}} · altitud {{elevation}}',
    reported: 'Emitido {{age}} ({{time}})',
    otherStation: 'A {{distance}} · {{age}}',
    otherStations: 'Otras estaciones',
    trackAltitude: 'Altitud del circuito',
    altitudeFrom: {
      device: 'Móvil: {{altitude}}',
      form: 'Escrita: {{altitude}}',
      station: 'Estación: {{altitude}}',
    },
    altitudeHint: {
      seaLevel:
        'La presión se lleva a esta altitud. Un móvil puede fallar decenas de metros: corrígela si la conoces.',
      local: 'Esta estación da su propia presión local, que se usa tal cual.',
    },
  },
};
