export const guide = {
  group: {
    start: 'Comece aqui',
    setups: 'Acertos',
    air: 'O ar',
    raceDay: 'Dia de corrida',
    app: 'O app e os seus dados',
  },
  noTopic: 'Esse tópico não existe. A Ajuda, na tela inicial, lista todos.',
  symptoms: 'Guia de sintomas',
  symptomsDetail: 'Do comportamento ao que mudar',
  where: 'Onde falha?',
  how: 'O que acontece?',
  place: { low: 'Na saída de curvas lentas', mid: 'A meio acelerador', high: 'Na reta' },
  symptom: {
    low: {
      lean: 'Dá um buraco com som oco, ou a rotação fica alta ao tirar o pé',
      rich: 'Embola ou engasga, e uma acelerada limpa',
    },
    mid: {
      lean: 'Dá trancos, grila ou perde força',
      rich: 'Embola e faz fumaça, e demora a limpar',
    },
    high: {
      lean: 'Estoura, bate ou perde força, e aquece',
      rich: 'Soa a quatro tempos e não sobe de rotação',
    },
  },
  cause: {
    low: { lean: 'Circuito de baixa: provavelmente pobre', rich: 'Circuito de baixa: provavelmente rico' },
    mid: { lean: 'Circuito da agulha: provavelmente pobre', rich: 'Circuito da agulha: provavelmente rico' },
    high: { lean: 'Giclê de alta: provavelmente pobre', rich: 'Giclê de alta: provavelmente rico' },
  },
  cure: {
    low: {
      lean: 'Feche o parafuso de ar. Se não bastar, monte um giclê de baixa maior. Mantenha o giclê de alta.',
      rich: 'Abra o parafuso de ar. Se não bastar, monte um giclê de baixa menor. Mantenha o giclê de alta.',
    },
    mid: {
      lean: 'Desça a trava uma posição para subir a agulha. Na última posição, monte uma agulha mais rica. Mistura pobre aqui também pode travar o motor.',
      rich: 'Suba a trava uma posição para descer a agulha. Na posição de cima, monte uma agulha mais pobre.',
    },
    high: {
      lean: 'Pare antes que o motor trave. Monte um giclê de alta maior e leia a vela antes de voltar à pista.',
      rich: 'Monte o giclê de alta imediatamente menor, um passo de cada vez, e leia a vela depois de cada um.',
    },
  },
  notJetting: 'Causas que não são de carburação',
  otherCauses: {
    low: {
      lean: 'Entrada de ar na admissão ou num retentor do virabrequim, giclê de baixa entupido ou palhetas lascadas.',
      rich: 'Válvula de escape presa ou mal regulada. Pilotagem: acelerar depressa demais em baixa rotação, ou manter o pé no acelerador ao frear. Válvula da boia com fuga.',
    },
    mid: {
      lean: 'Entrada de ar, nível baixo na cuba ou válvula de escape que abre cedo demais.',
      rich: 'Agulha ou difusor gastos, nível alto na cuba ou válvula de escape que abre tarde.',
    },
    high: {
      lean: 'Falta de combustível por causa da bomba, do filtro ou do respiro do tanque. Entrada de ar, caixa de ar solta ou refrigeração fraca.',
      rich: 'Filtro de ar sujo ou molhado, vela suja, bateria fraca, motor frio ou válvula de escape presa fechada.',
    },
  },
  quietEvo:
    'Um Evo pobre pode não estourar. Pode só perder rotação ou esquentar, então olhe a vela antes de empobrecer.',
  everyJet:
    'Uma falha que é igual com todos os giclês não é carburação. Verifique a ignição, a válvula de escape e a alimentação.',
  which: 'Qual deles é?',
  tryOn: 'Tente primeiro em {{name}}',
  unknownParts: 'O passo parte do que está no carburador, e isso não se sabe.',
  noStep: 'Esta peça não vai mais longe nesse sentido, ou a sua caixa não tem um giclê próximo o bastante.',
  judgedIn: 'Verificado no ar de hoje: {{air}}.',
  judgedWithoutAir: 'Não verificado no ar de hoje. Informe antes a temperatura em Hoje.',
  logLean: 'Primeiro, registre o {{jet}} como pobre',
  noted: '{{name}}: {{change}} anotado',
};
