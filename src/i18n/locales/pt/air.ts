export const air = {
  nearestStation: 'Estação mais próxima',
  noConnection: 'Sem conexão',
  otherWays: 'Outras formas',
  meterShows: 'O que o seu medidor mostra',
  pickTrack: 'Escolher uma pista',
  earlier: 'Usar o último ar ({{age}})',
  pressure: {
    kindMissing: 'Escolha uma. Nesta altitude dão resultados diferentes.',
    kindHint: 'Apps, previsões e aeroportos dão a pressão ao nível do mar. Um medidor na pista dá a local.',
    atTrack: 'Nesta altitude são {{pressure}} na pista.',
    unusual: 'São {{pressure}} ao nível do mar, o que é incomum. Verifique a pressão e a altitude.',
    looksLike: {
      local:
        '{{pressure}} parece de um medidor a {{altitude}}, não de um app de clima. Confundir os dois empobrece a mistura.',
      seaLevel: '{{pressure}} parece de um app de clima, não o que um medidor mostra a {{altitude}}.',
    },
    useAs: {
      local: 'É de um medidor aqui',
      seaLevel: 'É de um app de clima',
    },
    keepAs: {
      local: 'É mesmo de um medidor',
      seaLevel: 'É mesmo de um app de clima',
    },
    outOfRange: 'Ao nível do mar são {{pressure}}. Deve estar entre {{min}} e {{max}}.',
    from: {
      seaLevel: 'App de clima',
      local: 'Medidor aqui',
    },
  },
  metar: {
    paste: 'Colar um METAR',
    label: 'METAR',
    hint: 'Um boletim de aeroporto, como LIPO 221450Z 15004KT 9999 29/13 Q1013',
    use: 'Usar este boletim',
    lacks: {
      temperatureC: 'O boletim não tem temperatura. Digite-a.',
      humidityPct: 'O boletim não tem um ponto de orvalho válido. Digite a umidade.',
      pressureHpa: 'O boletim não tem pressão ao nível do mar (QNH). Digite a pressão.',
      altitudeM: 'Um METAR não tem altitude. Digite a altitude da pista.',
    },
    refused: {
      tooLong: 'Este texto é longo demais para um METAR. Cole só um boletim.',
      notAReport: 'Isto não é um METAR. Um boletim começa com estação e hora, como LIPO 221450Z.',
      forecast: 'Isto é uma previsão (TAF). Cole o METAR.',
      severalReports: 'Há mais de um boletim aqui. Cole só o que quer.',
      noValues: 'Este boletim não tem temperatura nem pressão. Tente outra estação.',
    },
  },
  import: {
    action: 'Importar observações',
    busy: 'Importando…',
    done: 'Estações importadas: {{kept}}. Linhas excluídas por serem inválidas ou repetidas: {{dropped}}.',
    failed: 'Nada foi importado',
    refused: {
      tooLarge: 'O arquivo tem mais de {{megabytes}} MB, comprimido ou não.',
      tooManyRows: 'O arquivo tem mais de {{rows}} linhas.',
      damaged: 'O arquivo está incompleto ou danificado. Baixe-o de novo.',
      notObservations:
        'Este não é um arquivo de observações. Escolha metars.cache.csv.gz da NOAA, tal como foi baixado.',
      noneUsable:
        'Nenhum boletim do arquivo tem posição, altitude, hora, temperatura, umidade e pressão utilizáveis.',
      unreadable: 'Não foi possível abrir o arquivo. Guarde-o neste dispositivo e tente de novo.',
    },
    named: 'Nomes de estações importados: {{named}}.',
  },
  values: {
    localPressure: 'Pressão local',
    dryAirDensity: 'Densidade do ar seco',
    local: '{{value}} local',
    dewPointC: 'ponto de orvalho {{value}}',
    relativeAirDensityPct: '{{value}} de densidade relativa',
    densityAltitudeM: '{{value}} de altitude de densidade',
  },
  source: {
    meter: 'De um medidor',
    station: '{{name}}, a {{distance}}',
    metar: 'METAR de {{name}}',
    typed: 'Digitado',
    density: 'Digitado de um medidor',
    someStation: 'De uma estação',
  },
  caveatTag: {
    stale: 'leitura antiga',
    sample: 'dados de exemplo',
    distant: 'estação distante',
  },
  caveat: {
    stale: 'Este ar tinha mais de {{hours}} horas quando foi escolhido.',
    sample: 'Este ar é um exemplo inventado. Não o use para carburar.',
    distant: 'Este ar vem de uma estação longe, alta ou baixa demais para valer na pista.',
  },
  sheet: {
    locating: 'Procurando a estação mais próxima…',
    use: 'Usar este ar',
    useAnyway: 'Usar mesmo assim',
    typeInstead: 'Digitar o ar',
    retry: 'Tentar de novo',
    openSettings: 'Abrir configurações',
    denied: {
      title: 'Localização não permitida',
      text: 'A sua posição é necessária para encontrar uma estação e nunca sai deste dispositivo. Permita a localização nas configurações do telefone ou do navegador, ou digite o ar.',
    },
    unavailable: {
      title: 'Posição não encontrada',
      text: 'Verifique se a localização está ativada, vá para o ar livre e tente de novo, ou digite o ar.',
    },
    noData: {
      title: 'Dados do tempo indisponíveis',
      text: 'Não foi possível ler os dados das estações. Importe observações ou digite o ar.',
    },
    caveat: {
      distant: {
        title: 'Nenhuma estação próxima',
        text: '{{name}} fica a {{distance}}. A mais de {{limit}}, o ar pode ser muito diferente.',
      },
      stale: {
        title: 'Boletim antigo',
        text: 'Emitido {{age}}. Em {{hours}} horas o ar pode mudar uma medida de giclê.',
      },
      sample: {
        title: 'Dados de exemplo',
        text: 'Estes valores são inventados. Não os use para carburar.',
      },
      height: {
        title: 'Estação em outra altitude',
        text: 'Há {{height}} de desnível até {{name}}, então a temperatura de lá pode ser bem diferente da sua.',
      },
    },
    thisOneDistant: 'Estação distante',
    station: 'a {{distance}} · altitude {{elevation}}',
    reported: 'Emitido {{age}} ({{time}})',
    otherStation: 'a {{distance}} · {{age}}',
    otherStations: 'Outras estações',
    trackAltitude: 'Altitude da pista',
    altitudeFrom: {
      device: 'Telefone: {{altitude}}',
      form: 'Digitada: {{altitude}}',
      station: 'Estação: {{altitude}}',
    },
    altitudeHint: {
      seaLevel:
        'A pressão é convertida para esta altitude. Um telefone pode errar por dezenas de metros: corrija-a se souber o valor.',
      local: 'Esta estação dá a sua própria pressão local, que é usada tal como está.',
    },
    none: {
      title: 'Nenhuma estação próxima',
      text: 'O app ainda não tem boletins reais. Obtenha-os em dois passos ou digite a temperatura.',
    },
  },
  assume: 'Supor o que deixei em branco',
  hint: {
    relativeAirDensityPct: '100% é ar seco a 15 °C e 1013,25 hPa. Use sempre o mesmo medidor.',
    densityAltitudeM: 'Inclui a umidade. Use sempre o mesmo medidor.',
    assumed: 'Suposto: {{value}}',
    assumedPressure: 'Suposto: {{value}} ao nível do mar',
    kept: 'Da última leitura ({{age}}): {{value}}',
  },
  short: {
    temperatureC: 'Temp.',
    humidityPct: 'Umidade',
    dewPointC: 'Orvalho',
    pressureHpa: 'Pressão',
  },
  mark: {
    assumed: 'suposta',
    kept: 'de {{time}}',
    station: 'estação',
    meter: 'sensor',
  },
  assumed: {
    humidityPct: 'umidade suposta',
    pressureHpa: 'pressão suposta',
    both: 'umidade e pressão supostas',
  },
  kept: {
    humidityPct: 'umidade das {{time}}',
    pressureHpa: 'pressão das {{time}}',
  },
  place: {
    altitudeOf: 'Altitude de {{name}}',
    recorded: 'Este ar foi registrado a {{recorded}}, mas a pista dele é {{place}}.',
  },
  where: {
    title: 'Onde você está?',
    known:
      '{{name}} fica a {{elevation}} e o seu local é {{place}}. Com a altitude errada, a carburação sai errada.',
    unknown: 'O app não sabe a altitude de {{name}}. O seu local é {{place}}: confirme ou mude o local.',
    sheet: 'Estas altitudes são bem diferentes, e a errada estraga a carburação. Escolha a sua.',
    first: 'Informe primeiro a sua altitude.',
    nearStation: 'Perto de {{name}}, {{elevation}}',
    atPlace: '{{place}} está certo',
  },
  blocked: {
    missing: {
      temperatureC: 'Digite a temperatura.',
      humidityPct: 'Digite a umidade ou deixe supor.',
      dewPointC: 'Digite o ponto de orvalho ou deixe supor.',
      pressureHpa: 'Digite a pressão ou deixe supor.',
      altitudeM: 'Digite a altitude.',
      relativeAirDensityPct: 'Digite a densidade relativa do ar.',
      densityAltitudeM: 'Digite a altitude de densidade.',
    },
    field: '{{label}}: {{reason}}',
    dewPointAboveTemperature: 'O ponto de orvalho não pode estar acima da temperatura.',
    pressureKindMissing: 'A pressão é de um app de clima ou de um medidor aqui?',
    stationElsewhere: 'O boletim pode ser de outra altitude. Informe onde você está.',
    pressureDoubt: {
      local: '{{pressure}} parece de um medidor aqui, não de um app. Informe qual é.',
      seaLevel: '{{pressure}} parece de um app, não de um medidor aqui. Informe qual é.',
      impossible: '{{pressure}} não é possível nesta altitude. Verifique as duas.',
    },
  },
  real: {
    title: 'Obter os boletins de hoje',
    text: 'A NOAA reúne o último boletim de mais de 4000 aeroportos em um arquivo pequeno.',
    download: '1. Baixe no seu navegador',
    pick: '2. Escolha o arquivo baixado',
    names: 'Para ver nomes, baixe e escolha também este arquivo',
  },
};
