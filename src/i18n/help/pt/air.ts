import type { Topic } from '../topic';

export const weather: Topic = {
  title: 'O ar de hoje',
  sections: [
    {
      heading: 'O que informar',
      text: 'Temperatura, umidade e pressão, medidas na pista e à sombra, e a altitude da pista. Uma pista memoriza a sua altitude, por isso da próxima vez bastam três números. Ar frio, seco ou com pressão alta é mais denso e pede um giclê maior.',
    },
    {
      heading: 'Com um medidor de box',
      text: 'Em “Outras formas” pode dar o ponto de orvalho em vez da umidade, ou só a densidade relativa ou a altitude-densidade. Cada medidor faz estas contas à sua maneira, por isso use o mesmo para o acerto comprovado e para hoje.',
    },
    {
      heading: 'O que os valores significam',
      text: 'A densidade do ar é o peso do ar úmido, e é ela que a carburação segue. A densidade relativa compara-a com 1,225 kg/m³. A altitude-densidade é a altura em que a atmosfera padrão tem a mesma densidade, incluindo a umidade. A densidade do ar seco exclui o vapor de água.',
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
      text: 'A pressão local é a que o motor respira: um barômetro ou medidor na pista mostra-a, muitas vezes como pressão de estação ou absoluta. Previsões, apps e boletins de aeroporto dão a pressão ao nível do mar (QNH), que fica perto de 1013 hPa a qualquer altitude.',
    },
    {
      heading: 'Por que importa',
      text: 'A 1600 m, uma previsão de 1011 hPa são cerca de 833 hPa na pista. Uma previsão informada como local dá uma mistura muito rica. Uma leitura de barômetro informada como nível do mar é reduzida duas vezes, e dá uma mistura pobre.',
    },
    {
      heading: 'O que o app faz',
      text: 'Acima de 50 m pergunta que tipo foi digitado, e a pista memoriza a resposta. Se o número parecer do outro tipo, para e propõe a correção. Mais abaixo, os dois quase não diferem.',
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
      text: 'Enquanto tiver sinal, baixe aviationweather.gov/data/cache/metars.cache.csv.gz no navegador. É pequeno e contém os boletins mundiais dos últimos 90 minutos, do Aviation Weather Center da NOAA. Depois toque em “Importar observações” e escolha-o. Fica o boletim mais recente de cada estação.',
    },
    {
      heading: 'Quando não confiar numa estação',
      text: 'Um boletim com mais de 3 horas ou a mais de 50 km pode ser usado de propósito, e o acerto fica marcado. Um termômetro na pista vale mais do que qualquer estação.',
    },
    {
      heading: 'Altitude',
      text: 'A pressão da estação é convertida para a altitude da pista. O app prefere a altitude do telefone, que pode errar por dezenas de metros. Corrija-a se souber o valor: 100 m são cerca de 1% de densidade do ar.',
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
