import type { Topic } from '../topic';

export const reference: Topic = {
  title: 'A sua referência comprovada',
  sections: [
    {
      heading: 'Por que importa',
      text: 'Não há dois motores que queiram exatamente o mesmo giclê. O app leva para um ar novo uma mistura que sabe estar certa. Sem ela, só pode oferecer um ponto de partida rico.',
    },
    {
      heading: 'Criar uma',
      text: 'Quando o motor puxa limpo e a vela está certa, guarde a carburação com o ar dessa saída e defina-a como referência. Um ar errado aqui estraga todas as respostas seguintes.',
    },
    {
      heading: 'Onde se aplica',
      text: 'As recomendações só a usam para o mesmo motor, carburador e restritor. Com vários motores, dê a cada kart o seu acerto comprovado.',
    },
  ],
};

export const graph: Topic = {
  title: 'O gráfico da mistura',
  sections: [
    {
      heading: 'Como ler',
      text: 'O acelerador vai de fechado, à esquerda, a todo aberto, à direita. Mais alto é mais rico, e 1,00 é o acerto base do motor. A linha grossa é a sua referência. Toque no gráfico para ler os valores.',
    },
    {
      heading: 'Três faixas',
      text: 'Até um quarto de acelerador mandam o giclê de baixa e o parafuso de ar. Daí até três quartos, a agulha, a trava e o difusor. Acima disso, só o giclê de alta.',
    },
    {
      heading: 'Até onde confiar',
      text: 'É um cálculo, não uma medição. A fundo, coincide com a tabela de um fabricante de carburadores. Abaixo disso, confie mais no sentido do que no valor.',
    },
  ],
};

export const law: Topic = {
  title: 'A lei de correção',
  sections: [
    {
      heading: 'Venturi, a padrão',
      text: 'Cerca de 1% de giclê para cada 4% de densidade do ar. Fica a cerca de uma medida de giclê da tabela publicada pelo fabricante de carburadores Bing.',
    },
    {
      heading: 'Clássica',
      text: 'A regra dos boxes, por densidade relativa, que muda o giclê o dobro. Em ar rarefeito fica até 16 pontos mais pobre do que essa tabela, por isso os avisos de mistura pobre também verificam pela Venturi.',
    },
    {
      heading: 'Em ambas',
      text: 'Ar mais denso pede um giclê maior. O mesmo vale para combustível mais leve e para mais óleo, que toma o lugar da gasolina no giclê.',
    },
  ],
};

export const presets: Topic = {
  title: 'Acertos base',
  sections: [
    {
      heading: 'Estimativas, não dados de fábrica',
      text: 'Sem referência para um motor, a recomendação parte do seu acerto base, escolhido para o lado rico. Confirme-o na vela e depois guarde-o como referência.',
    },
    {
      heading: 'Os mais incertos',
      text: 'Sabe-se menos do Supermax, dos Mini e Micro não Evo e dos motores Aprilia. Comece mais rico e desça aos poucos.',
    },
    {
      heading: 'Aprilia',
      text: 'Os valores são para o VHSB 34. Muitas RS 125 têm um PHBH de 28 mm, ao qual estes giclês não se aplicam.',
    },
  ],
};

export const plug: Topic = {
  title: 'Ler a vela',
  sections: [
    {
      heading: 'Fazer a leitura',
      text: 'Dê algumas voltas fortes com o motor quente. Desligue-o no fim de uma reta e entre no embalo: voltar devagar esconde o que aconteceu a fundo.',
    },
    {
      heading: 'O que se vê',
      text: 'De café com leite a marrom está certa. Branca ou cinza-clara é pobre, e pontos metálicos indicam detonação: enriqueça antes de voltar à pista. Preta e com fuligem, ou molhada, é rica.',
    },
    {
      heading: 'Os limites',
      text: 'Gasolina sem chumbo e óleo sintético demoram a dar cor à vela. Veja também a cabeça do pistão e a temperatura do escape, e empobreça só um passo de cada vez.',
    },
  ],
};
