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
};
