export const air = {
  nearestStation: 'Estación cercana',
  noConnection: 'Sin conexión',
  otherWays: 'Otras formas',
  meterShows: 'Qué muestra tu medidor',
  pickTrack: 'Elegir circuito',
  earlier: 'Usar el aire de {{age}}',
  pressure: {
    kindMissing: 'Elige una. A esta altitud dan resultados distintos.',
    kindHint:
      'Apps, previsiones y aeropuertos dan la presión a nivel del mar. Un medidor en el circuito da la local.',
    atTrack: 'A esta altitud son {{pressure}} en el circuito.',
    unusual: 'Son {{pressure}} a nivel del mar, algo poco habitual. Revisa la presión y la altitud.',
    looksLike: {
      local:
        '{{pressure}} parece de un medidor a {{altitude}}, no de una app del tiempo. Confundirlos empobrece la mezcla.',
      seaLevel: '{{pressure}} parece de una app del tiempo, no lo que marca un medidor a {{altitude}}.',
    },
    useAs: {
      local: 'Es de un medidor aquí',
      seaLevel: 'Es de una app del tiempo',
    },
    keepAs: {
      local: 'Sí que es de un medidor',
      seaLevel: 'Sí que es de una app del tiempo',
    },
    outOfRange: 'A nivel del mar son {{pressure}}. Debe estar entre {{min}} y {{max}}.',
    from: {
      seaLevel: 'App del tiempo',
      local: 'Medidor aquí',
    },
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
    named: 'Nombres de estaciones importados: {{named}}.',
  },
  values: {
    localPressure: 'Presión local',
    dryAirDensity: 'Densidad del aire seco',
    local: '{{value}} local',
    dewPointC: 'punto de rocío {{value}}',
    relativeAirDensityPct: '{{value}} de densidad relativa',
    densityAltitudeM: '{{value}} de altitud de densidad',
  },
  source: {
    meter: 'De un medidor',
    station: '{{name}}, a {{distance}}',
    metar: 'METAR de {{name}}',
    typed: 'Escrito a mano',
    density: 'Copiado de un medidor',
    someStation: 'De una estación',
  },
  caveatTag: {
    stale: 'lectura antigua',
    sample: 'datos de muestra',
    distant: 'estación lejana',
  },
  caveat: {
    stale: 'Este aire tenía más de {{hours}} horas cuando se eligió.',
    sample: 'Este aire es una muestra inventada. No carbures con él.',
    distant: 'Este aire es de una estación demasiado lejana, alta o baja para el circuito.',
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
        text: 'Estos valores son inventados. No carbures con ellos.',
      },
      height: {
        title: 'Estación a otra altitud',
        text: 'Hay {{height}} de desnivel hasta {{name}}, así que su temperatura puede ser muy distinta de la tuya.',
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
    none: {
      title: 'Ninguna estación cercana',
      text: 'La app aún no tiene informes reales. Consíguelos en dos pasos o escribe la temperatura.',
    },
  },
  assume: 'Suponer lo que dejé en blanco',
  hint: {
    relativeAirDensityPct: '100% es aire seco a 15 °C y 1013,25 hPa. Usa siempre el mismo medidor.',
    densityAltitudeM: 'Con la humedad incluida. Usa siempre el mismo medidor.',
    assumed: 'Supuesto: {{value}}',
    assumedPressure: 'Supuesto: {{value}} a nivel del mar',
    kept: 'De la última lectura ({{age}}): {{value}}',
  },
  short: {
    temperatureC: 'Temp.',
    humidityPct: 'Humedad',
    dewPointC: 'Rocío',
    pressureHpa: 'Presión',
  },
  mark: {
    assumed: 'supuesta',
    kept: 'de {{time}}',
    station: 'estación',
    meter: 'sensor',
  },
  assumed: {
    humidityPct: 'humedad supuesta',
    pressureHpa: 'presión supuesta',
    both: 'humedad y presión supuestas',
  },
  kept: {
    humidityPct: 'humedad de las {{time}}',
    pressureHpa: 'presión de las {{time}}',
  },
  place: {
    altitudeOf: 'Altitud de {{name}}',
    recorded: 'Este aire se registró a {{recorded}}, pero su circuito es {{place}}.',
  },
  where: {
    title: '¿Dónde estás?',
    known:
      '{{name}} está a {{elevation}} y tu lugar es {{place}}. Con la altitud equivocada, la carburación también lo está.',
    unknown: 'La app no sabe a qué altitud está {{name}}. Tu lugar es {{place}}: confírmalo o cámbialo.',
    sheet: 'Estas altitudes son muy distintas, y la equivocada falsea la carburación. Elige la tuya.',
    first: 'Indica primero tu altitud.',
    nearStation: 'Cerca de {{name}}, {{elevation}}',
    atPlace: '{{place}} es correcto',
  },
  blocked: {
    missing: {
      temperatureC: 'Escribe la temperatura.',
      humidityPct: 'Escribe la humedad o deja que se suponga.',
      dewPointC: 'Escribe el punto de rocío o deja que se suponga.',
      pressureHpa: 'Escribe la presión o deja que se suponga.',
      altitudeM: 'Escribe la altitud.',
      relativeAirDensityPct: 'Escribe la densidad relativa del aire.',
      densityAltitudeM: 'Escribe la altitud de densidad.',
    },
    field: '{{label}}: {{reason}}',
    dewPointAboveTemperature: 'El punto de rocío no puede superar la temperatura.',
    pressureKindMissing: '¿La presión es de una app del tiempo o de un medidor aquí?',
    stationElsewhere: 'El informe puede ser de otra altitud. Indica dónde estás.',
    pressureDoubt: {
      local: '{{pressure}} parece de un medidor aquí, no de una app. Indica cuál es.',
      seaLevel: '{{pressure}} parece de una app, no de un medidor aquí. Indica cuál es.',
      impossible: '{{pressure}} no es posible a esta altitud. Revisa ambas.',
    },
  },
  real: {
    title: 'Obtener los informes de hoy',
    text: 'La NOAA reúne el último informe de más de 4000 aeropuertos en un archivo pequeño.',
    download: '1. Descárgalo en tu navegador',
    pick: '2. Elige el archivo descargado',
    names: 'Para ver nombres, descarga y elige también este archivo',
  },
};
