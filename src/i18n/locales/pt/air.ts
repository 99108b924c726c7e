export const air = {
  nearestStation: 'Estação mais próxima',
  noConnection: 'Sem conexão',
  otherWays: 'Outras formas',
  meterShows: 'O que o seu medidor mostra',
  pickTrack: 'Escolher uma pista',
  atTrack: 'Pista: {{name}}',
  earlier: 'Usar o último ar ({{age}})',
  relativeHint: '100% é ar seco a 15 °C e 1013,25 hPa. Use sempre o mesmo medidor.',
  densityAltitudeHint: 'Inclui a umidade. Use sempre o mesmo medidor.',
  dewPointAbove: 'O ponto de orvalho não pode estar acima da temperatura.',
  pressure: {
    kindMissing: 'Escolha o tipo desta pressão.',
    kindHint: 'Local é um barômetro na pista. Nível do mar é uma previsão ou um app do telefone.',
    atTrack: 'Nesta altitude são {{pressure}} na pista.',
    unusual: 'São {{pressure}} ao nível do mar, o que é incomum. Verifique a pressão e a altitude.',
    looksLike: {
      local: '{{pressure}} parece um barômetro na pista, não uma pressão ao nível do mar.',
      seaLevel:
        '{{pressure}} parece uma pressão ao nível do mar, não o que um barômetro mostra a {{altitude}}.',
    },
    useAs: { local: 'Usar como pressão local', seaLevel: 'Usar como nível do mar' },
    keepAs: { local: 'É mesmo local', seaLevel: 'É mesmo ao nível do mar' },
    outOfRange: 'Ao nível do mar são {{pressure}}. Deve estar entre {{min}} e {{max}}.',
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
  },
  values: {
    localPressure: 'Pressão local',
    dryAirDensity: 'Densidade do ar seco',
    summary: '{{temperature}} · {{humidity}} · {{pressure}} local',
    densitySummary: '{{relative}} de densidade relativa',
  },
  source: {
    manual: 'Digitado',
    meter: 'Digitado de um medidor',
    station: '{{name}}, a {{distance}}',
    metar: 'METAR de {{name}}',
    withAge: '{{source}} · {{age}}',
  },
  caveatTag: { stale: 'leitura antiga', sample: 'dados de exemplo', distant: 'estação distante' },
  caveat: {
    stale: 'Este ar tinha mais de {{hours}} horas quando foi escolhido.',
    sample: 'Este ar é um exemplo inventado. Não o use para carburar.',
    distant: 'Este ar vem de uma estação longe demais para valer na pista.',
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
        text: 'Estes valores são inventados. Importe observações para ter valores reais.',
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
  },
};
