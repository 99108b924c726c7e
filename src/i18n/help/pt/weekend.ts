import type { Topic } from '../topic';

export const logbook: Topic = {
  title: 'Diário',
  sections: [
    {
      heading: 'Fins de semana',
      text: 'Saídas numa pista em dias seguidos formam um fim de semana. Não é preciso criar nada antes. O filtro limita a lista a um kart ou a uma pista.',
    },
    {
      heading: 'Adicionar uma saída depois',
      text: 'Informe o kart, a hora e a pista. A saída recebe o que estava montado, a relação e os pneus de antes, e a leitura mais próxima nessa pista dentro de 3 horas.',
    },
    {
      heading: 'Um segundo celular',
      text: 'Abra um fim de semana, toque em Compartilhar e depois em Enviar este fim de semana. Passe o arquivo por AirDrop, Quick Share ou Bluetooth, que dispensam sinal. No outro celular, Receber um fim de semana mostra o que vai mudar antes de juntar.',
    },
  ],
};

export const weekend: Topic = {
  title: 'Um fim de semana',
  sections: [
    {
      heading: 'A tabela',
      text: 'Cada linha é uma sessão: os karts que saíram dentro de uma mesma hora. Uma saída mostra giclê, avaliação e melhor volta. Abaixo, o gráfico compara o giclê de cada kart com o ar.',
    },
    {
      heading: 'Dados da equipe toda',
      text: 'Toque no horário de uma sessão e escolha uma coluna. A tecla de avançar do teclado passa de kart em kart, e depois à coluna seguinte. A relação e os pneus passam para as saídas anotadas depois.',
    },
    {
      heading: 'Testes de giclê',
      text: 'Dá para comparar um dia em que um kart usou mais de um giclê. A dispersão é o desvio padrão das voltas de uma saída, sem as mais de 7% acima da melhor. Uma diferença menor pode ser acaso, e uma pista que ganha aderência favorece qualquer giclê posterior.',
    },
  ],
};

export const run: Topic = {
  title: 'Uma saída',
  sections: [
    {
      heading: 'Do que precisa',
      text: 'Só a hora e as peças. Avaliação, dados e ar são opcionais, e outro toque retira uma escolha. O conselho aprende com uma saída que tem avaliação e ar real. Corrigir uma saída não muda mais nada.',
    },
    {
      heading: 'Estava pobre?',
      text: 'Uma saída é questionada se o escape passou do limite do motor, ficou muito acima do pico habitual, ou bem abaixo do de um giclê mais rico no mesmo dia. Os limiares são um critério. Até você responder, a saída não empobrece nenhum conselho nem apaga uma marca de pobre. Olhe antes a vela e o pistão.',
    },
    {
      heading: 'No molhado',
      text: 'Com Molhado ligado, Hoje mostra as últimas saídas no molhado de cada kart e deixa a equipe definir o seu ajuste. Ele só pode ser mais rico, e começa em zero.',
    },
  ],
};
