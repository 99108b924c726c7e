import type { Topic } from '../topic';

export const garage: Topic = {
  title: 'Garagem',
  sections: [
    {
      heading: 'Adicionar um kart ou uma moto',
      text: 'Escolha o motor e diga que giclê de alta tem. Se andava bem, dê a temperatura e a altitude desse dia: todas as respostas partem daí. Se não souber, partem da sua referência ou da base, que é rica de propósito.',
    },
    {
      heading: 'Motores de reserva',
      text: 'Adicione o primeiro pelo menu da página de um kart. Um motor leva os giclês, as provas e as saídas para o kart em que for montado. Aposentar um reserva mantém o histórico.',
    },
    {
      heading: 'Poucos de um tamanho',
      text: 'Conte os giclês de alta em Peças, incluindo os montados. Hoje e a lista do que levar avisam quando mais karts precisam de um tamanho do que os que há, e indicam o próximo mais rico que está livre.',
    },
  ],
};

export const kart: Topic = {
  title: 'Um kart e o seu motor',
  sections: [
    {
      heading: 'O que está montado',
      text: 'Mantenha-o em dia: as saídas são anotadas com estas peças, e é a elas que se refere o conselho de não trocar.',
    },
    {
      heading: 'Provas',
      text: 'Uma prova diz que uma carburação estava certa, com um combustível e um ar. Conta a última. Se a descartar, volta a contar a anterior.',
    },
    {
      heading: 'A estimativa',
      text: 'Os seus veredictos das saídas no seco apontam para um giclê. Aceitar a estimativa faz dela uma prova. Empobrece no máximo cerca de dois pontos desde a última saída, e nunca até uma mistura que andou pobre.',
    },
    {
      heading: 'O motor',
      text: 'O tempo de uso soma as saídas com duração desde a última revisão. Pistonete, escapamento, caixa de ar e vela não entram em nenhum cálculo, mas trocar um dá um aviso até haver uma nova prova.',
    },
  ],
};

export const fuels: Topic = {
  title: 'Combustíveis',
  sections: [
    {
      heading: 'Trocar de combustível',
      text: 'Passar um kart ou a equipe para outro combustível muda os giclês daqui em diante. As saídas e provas anteriores ficam com o que tinham.',
    },
    {
      heading: 'Corrigir um combustível',
      text: 'Editar os valores significa que sempre estiveram errados, e corrige tudo o que andou com ele. Antes vê que respostas mudam.',
    },
    {
      heading: 'Etanol',
      text: 'A gasolina E10 anda cerca de 4% mais pobre do que a E0: quase três pontos num 130. Um combustível sem teor indicado conta como E0.',
    },
  ],
};
