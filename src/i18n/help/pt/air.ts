import type { Topic } from '../topic';

export const weather: Topic = {
  title: 'O ar de hoje',
  sections: [
    {
      heading: 'O que informar',
      text: 'Bastam a temperatura, medida à sombra, e a altitude: com boletins reais, dão o giclê com um número de margem 99 vezes em 100. Uma pista conhece a sua altitude, por isso lá basta um número. O ar frio é mais denso e pede um giclê maior.',
    },
    {
      heading: 'Umidade e pressão',
      text: 'Digite-as se as tiver. Em branco, são mantidas da última leitura de hoje neste local, ou supostas: 50% e {{pressureHpa 1013}} ao nível do mar. O ar suposto fica marcado em toda parte, e o giclê é arredondado com mais cautela. Num acerto, toque em “Supor o que deixei em branco”.',
    },
    {
      heading: 'Com um medidor de box',
      text: 'Em “Outras formas” pode dar o ponto de orvalho em vez da umidade, ou só a densidade relativa ou a altitude-densidade. Cada medidor faz estas contas à sua maneira, por isso use o mesmo para o acerto comprovado e para hoje.',
    },
    {
      heading: 'O que os valores significam',
      text: 'A densidade do ar é o peso do ar úmido, e é ela que a carburação segue. A densidade relativa compara-a com {{airDensity 1.225}}. A altitude-densidade é a altura em que a atmosfera padrão tem a mesma densidade, incluindo a umidade. A densidade do ar seco exclui o vapor de água.',
    },
    {
      heading: 'Digitar',
      text: 'Vírgula e ponto funcionam, e a tecla ± dá o sinal de menos. Se um número parecer de outra unidade, como 29,92 para inHg, um botão propõe convertê-lo. Nada é convertido até tocar nele.',
    },
  ],
};

export const pressureKinds: Topic = {
  title: 'Pressão local ou ao nível do mar',
  sections: [
    {
      heading: 'Dois tipos',
      text: 'A pressão local é a que o motor respira: um barômetro ou medidor na pista mostra-a, muitas vezes como pressão de estação ou absoluta. Previsões, apps e boletins de aeroporto dão a pressão ao nível do mar (QNH), que fica perto de {{pressureHpa 1013}} a qualquer altitude.',
    },
    {
      heading: 'Por que importa',
      text: 'A {{altitudeM 1600}}, uma previsão de {{pressureHpa 1011}} são cerca de {{pressureHpa 833}} na pista. Uma previsão informada como local dá uma mistura muito rica. Uma leitura de barômetro informada como nível do mar é reduzida duas vezes, e dá uma mistura pobre.',
    },
    {
      heading: 'O que o app faz',
      text: 'Acima de {{altitudeM 50}} pergunta se a pressão é de um app de clima ou de um medidor aqui, e a pista memoriza a resposta. Uma estação caseira ou um relógio que mostra cerca de {{pressureHpa 1013}} na serra conta como app. Se o número parecer do outro tipo, pergunta de novo. Na dúvida, deixe a pressão em branco.',
    },
  ],
};

export const stations: Topic = {
  title: 'Estações meteorológicas',
  sections: [
    {
      heading: 'De onde vêm os boletins',
      text: 'O app não consulta nenhum serviço de meteorologia, e a sua posição fica no dispositivo. Procura num conjunto de boletins de aeroporto que veio com ele e nos que importar. Esse conjunto tem a idade do app, ou é um exemplo inventado, indicado como tal.',
    },
    {
      heading: 'Obter boletins atuais',
      text: 'Enquanto tiver sinal, abra “Estação mais próxima” e siga os dois passos: o navegador baixa metars.cache.csv.gz do Aviation Weather Center da NOAA, e você escolhe esse arquivo. Ele contém os boletins mundiais dos últimos 90 minutos. Fica o mais recente de cada estação.',
    },
    {
      heading: 'Quando não confiar numa estação',
      text: 'Um boletim com mais de 3 horas ou a mais de {{distanceKm 50}} pode ser usado de propósito, e o acerto fica marcado. Um termômetro na pista vale mais do que qualquer estação.',
    },
    {
      heading: 'Altitude',
      text: 'A pressão da estação é convertida para a altitude da sua pista. Sem pista, o app oferece a do telefone, que você pode corrigir: {{altitudeM 100}} são cerca de 1% de densidade. Se a estação ou o telefone estiver mais de {{altitudeM 200}} acima ou abaixo do seu local, pergunta onde você está.',
    },
  ],
};

export const metar: Topic = {
  title: 'Colar um METAR',
  sections: [
    {
      heading: 'O que é',
      text: 'O boletim meteorológico de um aeroporto, uma linha renovada a cada hora ou meia hora. Procure na web por METAR e o aeroporto mais próximo, ou peça a alguém com sinal que o envie.',
    },
    {
      heading: 'O que é lido',
      text: 'Em “LIPO 221450Z 15004KT 9999 29/13 Q1013”, 221450Z é o dia 22 às 14:50 UTC, 29/13 são a temperatura e o ponto de orvalho em °C, e Q1013 é a pressão ao nível do mar. M significa menos, e A2992 são 29,92 inHg.',
    },
    {
      heading: 'O que acrescentar',
      text: 'A altitude da sua pista, não a do aeroporto, e tudo o que faltar no boletim. Cole um boletim de cada vez.',
    },
  ],
};
