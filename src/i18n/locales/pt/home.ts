export const home = {
  'new': 'Novo acerto',
  empty: 'Ainda sem acertos',
  whyReference:
    'Comece com um acerto que sabe que andou bem: como referência, permite ao app levar a sua mistura para qualquer ar.',
  create: 'Criar um acerto',
  quickJet: 'Só quero um giclê inicial',
  noReference:
    'Ainda sem referência. Abra o menu de um acerto que andou bem e defina-o como referência: as recomendações partem dele.',
  search: 'Procurar acertos',
  filter: 'Filtrar',
  all: 'Todos',
  noMatch: 'Nenhum acerto corresponde',
  showAll: 'Mostrar todos os acertos',
  hidden: 'Oculto no gráfico',
  someDrawn: 'Há {{lines}} linhas desenhadas. Filtre ou oculte acertos para ver outros.',
  nothingDrawn: 'Nada para desenhar: estes acertos estão ocultos ou filtrados.',
  caveat: {
    stale: 'Boletim antigo',
    sample: 'Tempo de exemplo',
    distant: 'Estação distante',
    assumed: 'Ar em parte presumido',
  },
  failed: 'Não foi possível ler os seus acertos',
  retry: 'Tentar de novo',
  loadExample: 'Ver um fim de semana de exemplo',
  example:
    'Um fim de semana inventado: não o use para carburar. Ao removê-lo, os seus acertos e karts ficam.',
  removeExample: 'Remover o exemplo',
  exampleRemoved: 'Exemplo removido',
  exampleTrack: 'Pista de exemplo',
  examplePractice: '{{kart}}, treino',
  exampleMorning: 'Manhã fria',
  exampleRain: 'Bateria na chuva',
  exampleNote: 'Quatro pontos a mais pela chuva. Rica demais na saída do grampo.',
  exampleChanged: 'Você alterou o exemplo',
  exampleChangedDetail:
    'As suas alterações nos acertos e karts dele também saem, com as saídas e notas que você adicionou.',
};
