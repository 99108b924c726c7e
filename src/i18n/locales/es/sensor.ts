export const sensor = {
  title: 'Sensor de aire',
  add: 'Sensor Bluetooth',
  pitch: 'El aire, sin escribir',
  pitchDetail:
    'Elige tu sensor una vez y Hoy se abrirá con el aire del box. Puede ser un RuuviTag o cualquier sensor Bluetooth con el servicio Environmental Sensing.',
  find: 'Buscar un sensor',
  searching: 'Buscando…',
  whichIsYours:
    'Toca el tuyo. Si hay varios, acércalo al teléfono y échale el aliento: su señal es fuerte y su humedad sube.',
  strong: 'Señal fuerte',
  weak: 'Señal débil',
  yours: 'Tu sensor',
  forget: 'Olvidar este sensor',
  hang: {
    title: 'Dónde colgarlo',
    where: 'A la sombra, en el lado abierto de la carpa, a la altura del pecho.',
    why: 'Al sol, en la furgoneta o junto a un motor marca de más, y el aire caliente da un chiclé pobre.',
  },
  state: {
    listening: 'Escuchando…',
    silent: 'Sin señal',
    overridden: 'Sin usar',
    held: 'En espera',
    live: 'En directo',
    steady: 'Estable',
    trend: '{{change}} en {{minutes}} min',
  },
  connect: 'Conectar el sensor',
  askAgain: 'Reintentar',
  openSettings: 'Abrir Ajustes',
  cause: {
    off: 'El Bluetooth está apagado',
    denied: 'La app no tiene permiso de Bluetooth',
    outOfRange: 'El sensor está fuera de alcance',
    unsupported: 'Aquí no hay Bluetooth',
  },
  remedy: {
    phone: {
      off: 'Enciéndelo. La app volverá a escuchar sola.',
      denied:
        'Permítelo en los ajustes de la app. En Android se llama Dispositivos cercanos o, hasta la versión 11, Ubicación.',
      outOfRange:
        'Acércate o revisa su pila. Android 11 y anteriores también necesitan la Ubicación activada.',
      unsupported: 'Este teléfono no tiene Bluetooth Low Energy. Escribe el aire.',
    },
    browser: {
      off: 'Enciéndelo en los ajustes del dispositivo.',
      denied: 'Permite el Bluetooth en los ajustes del navegador para este sitio.',
      outOfRange: 'Acércate, revisa su pila y cierra cualquier otra app conectada a él.',
      unsupported:
        'Usa Chrome o Edge en Android, Windows, macOS o ChromeOS, con una dirección https, o la app del teléfono. Safari y Firefox no tienen Bluetooth, ni Chrome en un iPhone.',
    },
  },
  noTemperature: 'El sensor no da una temperatura válida. Escribe el aire.',
  override: {
    reading: 'Tu aire sustituye a los {{temperature}} del sensor',
    figure: 'Un valor escrito sustituye al del sensor',
    needsAltitude: 'Una presión escrita necesita la altitud',
  },
  handBack: 'Usar el sensor',
  rise: {
    title: '¿Está el sensor al sol o en la furgoneta?',
    text: 'Ha saltado a {{to}}, lo que daría un chiclé más pobre. Las respuestas siguen con {{from}}.',
    confirm: 'De verdad hace {{to}}',
  },
  fall: {
    title: '¿Has subido a un lugar más alto?',
    text: 'La presión ha caído a {{to}}, lo que daría un chiclé más pobre. Las respuestas siguen con {{from}}.',
    confirm: 'De verdad hay {{to}}',
  },
  where: '¿Dónde estás?',
  misfit: 'Los {{pressure}} del sensor no cuadran con {{place}}. Las respuestas siguen al sensor.',
} as const;

export const meter = {
  title: 'Registro Kestrel',
  import: 'Importar un registro Kestrel',
  pitch:
    'Exporta el registro como CSV desde la app de Kestrel. Completa el aire de un día y da aire a las tandas que no lo tienen.',
  whichDate: '¿Qué fecha es esta?',
  whichDay: 'Días de este registro',
  where: 'Indica dónde estaba el medidor ese día.',
  adds: 'Lecturas que se añaden, una cada diez minutos: {{number}}',
  moves: 'Lecturas que pasan aquí desde otro lugar: {{number}}',
  givesAir: 'Tandas que reciben aire: {{number}}',
  nothingNew: 'Este día ya está importado.',
  leftOut: 'Lecturas descartadas: {{some}} de {{all}}',
  misfit: 'Su presión no cuadra con {{place}}. Elige otro circuito o corrige su altitud.',
  noPressure: 'No traen presión local. Elige un circuito que tenga altitud.',
  unusual: '{{pressure}} es raro en {{place}}. ¿Estaba allí el medidor?',
  skipped: 'Filas del archivo sin hora o temperatura válida: {{number}}',
  asTodaysAir: 'Usar su última lectura como aire de hoy',
  endsHot: 'Acaba con una subida brusca. Un medidor al sol o en la mano da un chiclé pobre.',
  confirm: 'Importar este día',
  imported: 'Aire del {{day}} importado',
  refused: 'No se puede importar este archivo',
  refusal: {
    unreadable: 'No se pudo abrir. Guárdalo en este dispositivo y elígelo de nuevo.',
    tooLarge: 'Supera los {{megabytes}} MB. Exporta menos días.',
    tooManyReadings: 'Tiene más de {{most}} lecturas. Exporta menos días.',
    empty: 'Está vacío.',
    foreign:
      'No es un registro CSV de Kestrel. Exporta uno desde la app de Kestrel y descomprímelo si viene en un zip.',
    cut: 'Se corta en mitad de una fila. Expórtalo de nuevo.',
    brokenRow: 'La fila {{line}} está dañada. Expórtalo de nuevo.',
    noReadings: 'No tiene ninguna lectura con hora y temperatura.',
    noUnit: 'La columna «{{column}}» no indica unidad. Expórtalo de nuevo con su fila de unidades.',
  },
} as const;
