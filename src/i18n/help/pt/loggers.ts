import type { Topic } from '../topic';

export const loggerFiles: Topic = {
  title: 'Arquivos do logger',
  sections: [
    {
      heading: 'Quais arquivos',
      text: 'Exporte cada saída como CSV no AiM Race Studio ou no app Alfano e escolha todos de uma vez. Mantenha o nome de um arquivo Alfano: a data e o piloto só estão ali. A saída recebe voltas, melhor volta, velocidade máxima, rotação máxima, temperatura de escape e de água e tempo de uso. Amostras e posições não são guardadas.',
    },
    {
      heading: 'Kart e saída',
      text: 'Um arquivo vai para o kart que o veículo ou o piloto indica, e para a saída registrada até 30 minutos antes ou depois. Se não houver, cria uma com o que estava montado. O que não está claro é perguntado uma vez e lembrado neste aparelho.',
    },
    {
      heading: 'Uma resposta errada',
      text: 'Toque no lápis de um arquivo para mudar o kart, a saída, as unidades ou os sensores. Se já foi importado, escolha-o de novo: os dados são movidos ou corrigidos, e nada é duplicado.',
    },
  ],
};
