export const notSure = {
  title: 'Na dúvida?',
  question: {
    straight: 'A fundo na reta, o que ele fazia?',
    corners: 'E na saída de curvas lentas?',
    plug: 'De que cor está a ponta da vela?',
    otherJets: 'Ele faz isso com giclês maiores e também menores?',
    heat: 'Um Evo pobre pode não estourar. Como estava nas últimas voltas?',
  },
  reply: {
    clean: 'Puxava limpo até o fim',
    pops: 'Estourava ou grilava',
    fades: 'Perdia força ou esquentava',
    burbles: 'Embolava e não subia de rotação',
    stumbles: 'Falhava, não sei bem como',
    picksUp: 'Retomava limpo',
    bogs: 'Dava um buraco com som oco',
    hangs: 'Engasgava até uma acelerada limpar',
    white: 'Branca ou cinza-claro',
    brown: 'Marrom',
    black: 'Preta ou úmida',
    unread: 'Não olhei',
    same: 'Sim, igual com todos',
    differs: 'Não, muda com o giclê',
    untried: 'Não testei os dois',
    steady: 'Tão forte como no início',
    suffers: 'Com menos rotação, ou mais quente que o normal',
    unnoticed: 'Não sei dizer',
  },
  outcome: {
    lean: 'Considere pobre',
    right: 'Estava certa',
    rich: 'Estava rica',
    notJetting: 'Não é carburação',
  },
  finding: {
    whitePlug:
      'Uma vela branca pesa mais que qualquer outro sinal. Monte um giclê maior antes de voltar a andar. Se continuar branca, procure uma entrada de ar.',
    pops: 'Um motor que estoura ou grila a fundo pode travar. Monte um giclê maior antes de voltar a andar. Se nenhum resolver, verifique a alimentação e procure uma entrada de ar.',
    fades:
      'Perder força ou esquentar pode ser o único aviso de um motor pobre. Monte um giclê maior antes de voltar a andar, e verifique a refrigeração e a alimentação.',
    bogs: 'Um som oco indica falta de combustível, então o seguro é enriquecer. Feche também meia volta o parafuso de ar e procure uma entrada de ar.',
    stumbles:
      'Uma falha pode ser de mistura pobre ou rica, e só a pobre quebra motores. Teste primeiro um giclê maior. Se piorar, estava rica.',
    quietEvo:
      'Pode estar certa, mas um Evo pobre pode soar limpo, então este é o palpite seguro. Uma olhada na vela tira a dúvida.',
    burbles:
      'Embolar a fundo indica combustível demais. Custa velocidade, não o motor. Desça um giclê de cada vez e olhe a vela a cada troca.',
    blackPlug:
      'A vela está preta e nada indica mistura pobre. Uma volta lenta também a escurece, então desça só um giclê de cada vez.',
    clean: 'Puxava limpo em toda parte, e nada indica mistura pobre ou rica.',
    everyJet:
      'Uma falha com todos os giclês tem outra causa. Verifique a vela e o cachimbo, a bateria e o chicote, a válvula de escape, a bomba e o filtro de combustível. Descarte uma entrada de ar antes de voltar a andar.',
    lowCircuit:
      'Mantenha o giclê de alta. Acelere com mais suavidade, tire o pé ao frear e verifique a válvula de escape. Depois teste abrir mais meia volta o parafuso de ar.',
  },
  use: 'Escolher “{{verdict}}”',
  noVerdict: 'Fechar sem veredito',
};
