import type { Topic } from '../topic';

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
