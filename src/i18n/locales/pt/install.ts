export const install = {
  title: 'Adicione à Tela de Início',
  whyFirst:
    'Faça isso antes de inserir qualquer dado. No navegador, seus dados podem ser apagados após sete dias sem uma visita. Na Tela de Início eles ficam guardados.',
  whyMove:
    'No navegador, seus dados podem ser apagados após sete dias sem uma visita. Na Tela de Início eles ficam guardados, mas lá o app começa vazio, então leve um backup.',
  step: {
    backUp: 'Faça um backup e escolha “Salvar em Arquivos”.',
    add: 'No menu do navegador, toque em “Compartilhar” e depois em “Adicionar à Tela de Início”.',
    open: 'Daqui em diante, abra o Carb Tuner pelo ícone.',
    restore: 'Abra o Carb Tuner pelo ícone e restaure esse arquivo.',
  },
  already: 'Já adicionou? Use o ícone: o que você inseriu lá não aparece aqui.',
  later: 'Agora não',
  bringTitle: 'Traga seus dados',
  bringText:
    'Na Tela de Início, o Carb Tuner começa vazio. O que você inseriu no navegador continua lá: faça um backup lá e restaure aqui.',
  fresh: 'Nada para trazer',
};
