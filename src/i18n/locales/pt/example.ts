export const example = {
  load: 'Ver um fim de semana de exemplo',
  banner: 'Um exemplo inventado. Não carbure por ele.',
  leave: 'Fechar',
  track: 'Pista de exemplo',
  practice: '{{kart}}, treino',
  morning: 'Manhã fria',
  rain: 'Bateria na chuva',
  note: 'Quatro pontos a mais pela chuva. Rica demais na saída do grampo.',
  slicks: 'Slicks',
  wets: 'De chuva',
  keepTitle: 'Manter o que você criou aqui?',
  keepText:
    'Isso pode ir para os seus próprios dados, sem as provas, o ar, as montagens e as saídas do exemplo.',
  keep: 'Manter',
  discard: 'Descartar',
  ownRuns: 'Saídas: {{runs}}',
  ownChoices: 'Suas peças, regras e preferências',
};
