import type { Topic } from '../topic';

export const spreadsheets: Topic = {
  title: 'Planilhas',
  sections: [
    {
      heading: 'Importar o seu diário',
      text: 'Escolha uma pasta de trabalho (.xlsx) ou um CSV, com uma linha por saída ou acerto. As colunas são reconhecidas por nome e unidade, como “Giclê de alta” ou “Temp (°F)”. Cada linha precisa de um giclê de alta. Se a planilha tem avaliações, uma linha com kart torna-se uma saída, mesmo sem ar. As outras tornam-se acertos.',
    },
    {
      heading: 'Verifique antes de importar',
      text: 'Veja os horários e as saídas no molhado: eles decidem o que as suas saídas ensinam. O app pergunta quando algo pode ser lido de duas formas e lembra as suas respostas para estas colunas. Toque num valor preenchido para mudá-lo, ou numa coluna para dizer o que contém. As colunas desconhecidas vão para as notas. As linhas com erro são listadas e ficam de fora.',
    },
    {
      heading: 'Importar de novo',
      text: 'Continue usando a sua planilha. Só as linhas novas são adicionadas, e as alteradas são propostas como correções, com o valor antigo e o novo. O que foi alterado ou apagado no app fica assim, a menos que o marque.',
    },
    {
      heading: 'Exportar',
      text: 'Escolha como a sua planilha escreve os números, para que abra bem o arquivo. Mantenha a última coluna: permite que o arquivo volte exatamente como era. Para levar tudo para outro telefone, faça um backup.',
    },
  ],
};

export const sharing: Topic = {
  title: 'Enviar e receber um acerto',
  sections: [
    {
      heading: 'Enviar',
      text: 'Deixe a câmera do outro telefone ler o código, ou envie o link ou o texto. O acerto viaja dentro do link, sem servidor: nome, motor, peças, combustível, ar, nome da pista, tempo de volta e velocidade máxima. As suas notas não são enviadas.',
    },
    {
      heading: 'Receber',
      text: 'Abra o link. Se não abrir o seu app, copie-o e cole-o em “Receber um acerto”. Antes de guardar, vê a curva dele ao lado da sua.',
    },
    {
      heading: 'Antes de montar',
      text: 'Não há dois motores que queiram exatamente a mesma mistura, e o ar mudou desde então. Um acerto recebido nunca substitui a sua referência, e é comparado com ela para ver se está pobre. Adapte-o ao ar de hoje, comece rico e leia a vela.',
    },
  ],
};
