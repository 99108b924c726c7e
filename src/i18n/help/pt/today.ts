import type { Topic } from '../topic';

export const today: Topic = {
  title: 'Hoje',
  sections: [
    {
      heading: 'Lugar e ar',
      text: 'Escolha a pista ou digite uma altitude, e depois a temperatura. A umidade e a pressão são mantidas de antes ou supostas, e ficam marcadas assim; digite-as se as tiver. Em um novo dia, confirme que continua ali. Outro lugar precisa do seu próprio ar.',
    },
    {
      heading: 'Montar ou Manter',
      text: 'Cada kart ou moto diz “Montar” ou “Manter”, com as outras peças a trocar. Um giclê fica enquanto estiver entre 1% pobre e 2% rico. Toque em “Montado” quando as peças estiverem no lugar, para o app saber o que cada um leva. Sem kart, a resposta é para a sua referência.',
    },
    {
      heading: 'Depois de uma saída',
      text: 'Toque em “Pobre”, “Certa” ou “Rica”. A saída é guardada com o que está montado e o ar de hoje, ou sem ar se a leitura tiver mais de 3 horas. Só “Pobre” mantém uma leitura antiga. “Anotar sessão” guarda uma saída de cada kart, sem veredito. Ative “Molhado” na chuva: uma saída no molhado pode enriquecer o conselho, nunca empobrecê-lo.',
    },
    {
      heading: 'A ficha',
      text: 'Toque em uma resposta para ver o melhor giclê, um giclê de teste a um tamanho de distância, a temperatura em que o giclê muda e o cálculo.',
    },
  ],
};

export const tracks: Topic = {
  title: 'Pistas',
  sections: [
    {
      heading: 'Altitude',
      text: 'Uma pista guarda a sua altitude, que só muda ao editar a pista. A sua posição pode sugeri-la. Se ela mudar, Hoje pede o ar de novo.',
    },
    {
      heading: 'Comprimento',
      text: 'Com o comprimento, um tempo de volta dá a velocidade média. Não afeta o giclê.',
    },
    {
      heading: 'Juntar e apagar',
      text: 'Dê a uma pista o nome de outra para juntá-las. Apagar uma pista mantém os acertos e as saídas.',
    },
  ],
};
