export const sensor = {
  title: 'Sensor de ar',
  add: 'Sensor Bluetooth',
  pitch: 'O ar, sem digitar',
  pitchDetail:
    'Escolha seu sensor uma vez, e Hoje abre com o ar do box. Pode ser um RuuviTag ou qualquer sensor Bluetooth com o serviço Environmental Sensing.',
  find: 'Procurar um sensor',
  searching: 'Procurando…',
  whichIsYours:
    'Toque no seu. Se houver vários, aproxime-o do celular e sopre nele: o sinal fica forte e a umidade sobe.',
  strong: 'Sinal forte',
  weak: 'Sinal fraco',
  yours: 'Seu sensor',
  forget: 'Esquecer este sensor',
  hang: {
    title: 'Onde pendurar',
    where: 'Na sombra, no lado aberto da tenda, na altura do peito.',
    why: 'No sol, na van ou perto de um motor ele marca demais, e ar quente dá um giclê pobre.',
  },
  state: {
    listening: 'Escutando…',
    silent: 'Sem sinal',
    overridden: 'Fora de uso',
    held: 'Em espera',
    live: 'Ao vivo',
    steady: 'Estável',
    trend: '{{change}} em {{minutes}} min',
  },
  connect: 'Conectar o sensor',
  askAgain: 'Tentar de novo',
  openSettings: 'Abrir Ajustes',
  cause: {
    off: 'O Bluetooth está desligado',
    denied: 'O app não pode usar o Bluetooth',
    outOfRange: 'O sensor está fora de alcance',
    unsupported: 'Aqui não há Bluetooth',
  },
  remedy: {
    phone: {
      off: 'Ligue-o. O app volta a escutar sozinho.',
      denied:
        'Permita nos ajustes do app. No Android é Dispositivos por perto ou, até a versão 11, Localização.',
      outOfRange:
        'Chegue mais perto ou confira a bateria. Até o Android 11, a Localização também precisa estar ligada.',
      unsupported: 'Este celular não tem Bluetooth Low Energy. Digite o ar.',
    },
    browser: {
      off: 'Ligue-o nos ajustes do aparelho.',
      denied: 'Permita o Bluetooth nos ajustes do navegador para este site.',
      outOfRange: 'Chegue mais perto, confira a bateria e feche outros apps conectados a ele.',
      unsupported:
        'Use o Chrome ou o Edge no Android, Windows, macOS ou ChromeOS, em um endereço https, ou o app para celular. Safari e Firefox não têm Bluetooth, nem o Chrome no iPhone.',
    },
  },
  noTemperature: 'O sensor não dá uma temperatura válida. Digite o ar.',
  override: {
    reading: 'Seu ar substitui os {{temperature}} do sensor',
    figure: 'Um valor digitado substitui o do sensor',
    needsAltitude: 'Uma pressão digitada precisa da altitude',
  },
  handBack: 'Usar o sensor',
  rise: {
    title: 'O sensor está no sol ou na van?',
    text: 'Ele saltou para {{to}}, o que daria um giclê mais pobre. As respostas ficam em {{from}}.',
    confirm: 'Faz mesmo {{to}}',
  },
  fall: {
    title: 'Você foi para um lugar mais alto?',
    text: 'A pressão caiu para {{to}}, o que daria um giclê mais pobre. As respostas ficam em {{from}}.',
    confirm: 'São mesmo {{to}}',
  },
  where: 'Onde você está?',
  misfit: 'Os {{pressure}} do sensor não combinam com {{place}}. As respostas seguem o sensor.',
} as const;

export const meter = {
  title: 'Registro Kestrel',
  import: 'Importar um registro Kestrel',
  pitch:
    'Exporte o registro como CSV no app Kestrel. Ele preenche o ar de um dia e dá ar às saídas que não têm.',
  whichDate: 'Que data é esta?',
  whichDay: 'Dias deste registro',
  where: 'Diga onde o medidor estava nesse dia.',
  adds: 'Leituras a adicionar, uma a cada dez minutos: {{number}}',
  moves: 'Leituras que vêm de outro lugar para cá: {{number}}',
  givesAir: 'Saídas que recebem ar: {{number}}',
  nothingNew: 'Este dia já foi importado.',
  leftOut: 'Leituras descartadas: {{some}} de {{all}}',
  misfit: 'A pressão delas não combina com {{place}}. Escolha outra pista ou corrija a altitude.',
  noPressure: 'Elas não têm pressão local. Escolha uma pista que tenha altitude.',
  unusual: '{{pressure}} é incomum para {{place}}. O medidor estava lá?',
  skipped: 'Linhas do arquivo sem hora ou temperatura válida: {{number}}',
  asTodaysAir: 'Usar a última leitura como o ar de hoje',
  endsHot: 'Termina com uma alta brusca. Um medidor no sol ou na mão dá um giclê pobre.',
  confirm: 'Importar este dia',
  imported: 'Ar de {{day}} importado',
  refused: 'Não dá para importar este arquivo',
  refusal: {
    unreadable: 'Não foi possível abrir. Salve-o neste aparelho e escolha de novo.',
    tooLarge: 'Ele passa de {{megabytes}} MB. Exporte menos dias.',
    tooManyReadings: 'Ele tem mais de {{most}} leituras. Exporte menos dias.',
    empty: 'Ele está vazio.',
    foreign: 'Não é um registro CSV de um Kestrel. Exporte um no app Kestrel e descompacte se vier em zip.',
    cut: 'Ele para no meio de uma linha. Exporte de novo.',
    brokenRow: 'A linha {{line}} está danificada. Exporte de novo.',
    noReadings: 'Ele não tem nenhuma leitura com hora e temperatura.',
    noUnit: 'A coluna “{{column}}” não indica a unidade. Exporte de novo, com a linha de unidades.',
  },
} as const;
