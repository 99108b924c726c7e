import type { Topic } from '../topic';

export const jetChart: Topic = {
  title: 'Tabela de giclês',
  sections: [
    {
      heading: 'Como ler',
      text: 'Cada célula dá o giclê de alta e a trava para o seu ar. A amarela é a de hoje. Na tabela de um kart, o giclê montado pode ficar em todas as células com moldura. Entre duas células, use o giclê maior.',
    },
    {
      heading: 'Pressão ou altitude',
      text: 'Use a pressão numa pista: é do mesmo tipo da sua leitura, local ou ao nível do mar. A altitude vai até {{altitudeM 4000}}. Se informou só uma densidade, a tabela segue a densidade.',
    },
    {
      heading: 'A ficha de box',
      text: 'Envie-a para imprimir uma página para a tampa da caixa de ferramentas. Ela traz também o parafuso de ar e os giclês a levar.',
    },
  ],
};

export const plan: Topic = {
  title: 'Planejar um dia ou um passeio',
  sections: [
    {
      heading: 'Dia de pista',
      text: 'Escolha a pista e digite a mínima e a máxima previstas. Cada kart começa com o giclê da hora mais fria. Com o calor ele só fica mais rico, por isso é seguro o dia todo. Compensa trocar onde Hoje deixaria de dizer Manter.',
    },
    {
      heading: 'Passeio',
      text: 'Para uma moto, informe o ponto mais baixo e o mais alto em vez de uma pista. O giclê é o do ponto mais baixo na hora mais fria. Se montar um menor na subida, desfaça a troca na mesma altitude ao descer: no vale ele fica pobre.',
    },
    {
      heading: 'O que levar',
      text: 'A lista de um dia tem cada medida que Hoje poderia pedir nesse ar, uma por kart que possa precisar dela, contando os giclês montados. A ficha de box põe o plano todo numa página. Um plano nunca muda o local nem o ar de hoje.',
    },
  ],
};

export const symptoms: Topic = {
  title: 'Usar o guia de sintomas',
  sections: [
    {
      heading: 'Onde e como',
      text: 'Diga onde o motor falha e o que ele faz. Curvas lentas apontam para o parafuso de ar, meia aceleração para a trava e a reta para o giclê de alta.',
    },
    {
      heading: 'Um passo de cada vez',
      text: 'O guia propõe um passo a partir do que está montado e avisa se o motor ficaria pobre. Toque em Montado quando estiver feito e ande de novo antes do próximo passo.',
    },
    {
      heading: 'Quando não é carburação',
      text: 'Se um passo não muda nada, volte a peça ao que era e reveja as outras causas que o guia lista.',
    },
  ],
};
