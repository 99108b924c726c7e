import type { Topic } from '../topic';

export const board: Topic = {
  title: 'Quadro da equipe e karts',
  sections: [
    {
      heading: 'Entre baterias',
      text: 'Informe o ar uma vez. Cada kart diz “Montar” ou “Manter”, com qualquer mudança de trava ou parafuso de ar. Toque em “Montado” quando as peças estiverem no lugar, para o app saber o que cada kart leva. Sem karts, o quadro responde para a sua referência.',
    },
    {
      heading: 'Depois de uma saída',
      text: 'Toque em “Pobre”, “Certa” ou “Rica”. O ar e a carburação montada ficam guardados junto. Abra o kart para acrescentar tempo de volta, temperaturas ou cor da vela, ou para corrigir uma saída.',
    },
    {
      heading: 'Aprendizagem',
      text: 'As avaliações no seco dão uma estimativa da riqueza que o motor quer. Aceite-a como alvo, e as recomendações aproximam-se dela empobrecendo no máximo 3,5% por passo. Nunca voltam a uma mistura marcada como pobre, a menos que saídas posteriores digam o contrário. O tempo de volta não ensina nada.',
    },
  ],
};
