export const drawings = {
  open: 'Desenho: {{subject}}',
  stamp: {
    title: 'Qual é o carburador?',
    picture: 'O carburador de lado, com a marcação do corpo ampliada',
    model: {
      name: 'O modelo',
      text: 'Procure “VHSB\u00a034” na lateral do corpo.',
    },
    letters: {
      name: 'Duas letras gravadas perto',
      text: 'XS é o carburador Evo. QD ou QS é o antigo, que usa giclês bem maiores.',
    },
    note: 'As letras são pequenas: limpe o corpo e olhe dos dois lados. Guie-se por elas, e não pela idade do motor, pois carburadores são trocados.',
  },
  parts: {
    title: 'As peças e onde atuam',
    picture: 'O carburador em corte, com seis peças numeradas',
    throttle: '{{from}}–{{to}}% do acelerador',
    mainJet: 'Atrás do bujão grande sob a cuba, com a medida gravada. Maior é mais rico.',
    needle: 'Fica presa no pistonete pela trava. O nome, como K57, está perto do topo.',
    atomizer: 'O tubo em que a agulha corre. Na mesma série, um número maior é mais rico.',
    idleJet: 'Dentro da cuba, ao lado do giclê de alta. Maior é mais rico.',
    airScrewTurns: 'Deixa entrar ar no circuito de baixa. Mais fechado é mais rico.',
    floatWeight: 'As boias definem o nível de combustível e têm o peso marcado. Mais peso é mais rico.',
    note: 'O ar vai da caixa de ar, à esquerda, para o motor. Cada barra mostra onde a peça mais influi, do acelerador fechado ao todo aberto.',
  },
  clip: {
    title: 'As ranhuras da agulha',
    picture: 'As cinco ranhuras da agulha, numeradas de cima, com a trava na terceira',
    top: {
      name: 'Ranhura de cima: a mais pobre',
      text: 'A agulha fica baixa e deixa passar menos combustível.',
    },
    middle: {
      name: 'A trava, aqui na ranhura 3',
      text: 'Conte da cabeça da agulha até a ranhura em que ela está.',
    },
    bottom: {
      name: 'Ranhura de baixo: a mais rica',
      text: 'A agulha sobe e deixa passar mais combustível.',
    },
    note: 'A agulha fica no pistonete, sob a tampa do carburador. Algumas têm só quatro ranhuras.',
  },
  airScrew: {
    title: 'Contar as voltas do parafuso de ar',
    picture: 'O carburador de lado, com os dois parafusos numerados',
    turnsPicture: 'A fenda do parafuso fechado, com meia volta e com uma volta',
    screw: {
      name: 'O parafuso de ar',
      text: 'O pequeno, do lado da caixa de ar.',
    },
    idleSpeed: {
      name: 'Este não',
      text: 'O grande regula a marcha lenta.',
    },
    close: {
      name: 'Feche com cuidado',
      text: 'Com o motor desligado, gire no sentido horário até encostar. Isso é 0. Forçar estraga a ponta.',
    },
    count: {
      name: 'Conte as voltas ao abrir',
      text: 'Acompanhe uma ponta da fenda. Com só meia volta ela já parece igual.',
    },
    note: 'Para saber como está agora, conte as voltas ao fechar e depois abra o mesmo tanto.',
  },
  plug: {
    title: 'Cores da vela',
    lean: 'Branca ou cinza-claro, às vezes com pintas. Monte um giclê maior antes de voltar a andar.',
    right: 'De marrom-claro a escuro, e seca.',
    rich: 'Preta, com fuligem ou úmida.',
    note: 'Olhe o cone de cerâmica logo após andar com o acelerador a fundo. Uma volta lenta de retorno o escurece e pode esconder uma mistura pobre. A vela está quente.',
  },
};
