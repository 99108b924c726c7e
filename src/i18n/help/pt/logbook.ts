import type { Topic } from '../topic';

export const spreadsheets: Topic = {
  title: 'Planilhas',
  sections: [
    {
      heading: 'Importar o seu diário',
      text: 'Guarde-o como “CSV UTF-8”, com uma linha por acerto ou saída. As colunas são reconhecidas por nome e unidade, como “Giclê de alta” ou “Temp (°F)”. Uma linha precisa de um giclê de alta e de uma temperatura ou densidade do ar. Com um kart e uma avaliação (pobre, certa ou rica) torna-se uma saída; senão, um acerto.',
    },
    {
      heading: 'Verifique antes de importar',
      text: 'O app pergunta sempre que uma data, unidade, motor, carburador ou tipo de pressão pode ser lido de duas formas, porque um palpite errado levaria a um giclê errado. Lista cada valor que teve de preencher: toque nele para mudá-lo. Toque numa coluna para dizer o que contém. As colunas desconhecidas vão para as notas.',
    },
    {
      heading: 'Linhas com erro',
      text: 'São listadas pelo número e ficam de fora. Corrija-as na planilha e importe o arquivo de novo: as linhas que já entraram não são adicionadas duas vezes. Uma linha alterada conta como nova.',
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
