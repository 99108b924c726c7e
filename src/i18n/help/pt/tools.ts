import type { Topic } from '../topic';

export const jetChart: Topic = {
  title: 'Tabela de giclês',
  sections: [
    {
      heading: 'Como ler',
      text: 'Procure a temperatura à esquerda e a pressão ou a altitude em cima. A célula dá o giclê de alta, entre os que tem, e a trava. Assume a umidade e o combustível indicados.',
    },
    {
      heading: 'Pressão ou altitude',
      text: 'Use a pressão numa pista, e a altitude para preparar uma viagem. As pressões são do mesmo tipo da sua leitura: locais ou ao nível do mar.',
    },
    {
      heading: 'A ficha de box',
      text: 'Envie-a para imprimir uma página para a tampa da caixa de ferramentas. Entre duas células, use o giclê maior.',
    },
  ],
};

export const parts: Topic = {
  title: 'Peças e regras',
  sections: [
    {
      heading: 'O que tem',
      text: 'Desative o que não está na sua caixa. As listas, as recomendações e as tabelas passam a usar só o resto.',
    },
    {
      heading: 'Rotax Max Challenge',
      text: 'Agulha, difusor, giclê de baixa e boias são restritos. Giclê de alta, trava e parafuso de ar são livres. As listas não foram verificadas e variam por ano e país: confira o seu regulamento e ajuste-as.',
    },
    {
      heading: 'Outras categorias',
      text: 'O Supermax não está em nenhuma lista de categoria que conheçamos, por isso usa as do Senior. Os motores Aprilia não têm regras.',
    },
  ],
};

export const preferences: Topic = {
  title: 'Preferências',
  sections: [
    {
      heading: 'Unidades',
      text: 'Mudam só o que digita e vê. Os acertos guardados ficam como estão.',
    },
    {
      heading: 'Motor padrão',
      text: 'Os novos acertos começam com ele. Sem ele, começam com o motor da sua referência.',
    },
    {
      heading: 'Lei de correção',
      text: 'Define quanto o giclê muda com o ar. Mantenha a Venturi, a menos que os seus dados digam outra coisa. Mudá-la redesenha todas as curvas, mas não altera nenhum giclê guardado.',
    },
  ],
};
