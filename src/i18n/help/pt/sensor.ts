import type { Topic } from '../topic';

export const sensor: Topic = {
  title: 'Sensor de ar',
  sections: [
    {
      heading: 'Escolher',
      text: 'Escolha seu sensor uma vez, na Garagem ou em Outras formas, em Hoje. O app escuta só ele, e só em primeiro plano. Um navegador pode pedir um toque em Conectar a cada visita.',
    },
    {
      heading: 'Sempre na sombra',
      text: 'Um sensor quente dá um giclê pobre. Depois de uma alta brusca, as respostas mantêm a temperatura anterior até ele esfriar ou você confirmar. O app não percebe se ele esquenta devagar ou se já estava quente no início.',
    },
    {
      heading: 'O lugar',
      text: 'Um sensor que mede a pressão não precisa de altitude. Em um novo dia, ou se a pressão não combina com a pista, o app pergunta onde você está. As respostas não esperam, mas as saídas ficam sem pista até você dizer. Sem lugar, uma queda brusca de pressão só vale depois que você confirma.',
    },
    {
      heading: 'Digitar por cima',
      text: 'Uma temperatura digitada substitui o sensor por 3 horas, ou até você tocar em Usar o sensor. Umidade ou pressão digitada substitui só esse valor. O que o sensor não dá é mantido de antes ou suposto, e marcado.',
    },
  ],
};

export const meterLog: Topic = {
  title: 'Registro Kestrel',
  sections: [
    {
      heading: 'Um dia por vez',
      text: 'Escolha o dia e a pista. Fica uma leitura a cada dez minutos, e importar o dia de novo não adiciona nada. O relógio do medidor deve estar na hora do celular.',
    },
    {
      heading: 'Saídas e ar de hoje',
      text: 'Uma saída sem ar recebe a leitura mais próxima em até 30 minutos, e a prévia mostra as respostas que mudam. Uma última leitura com menos de 3 horas é oferecida como o ar de hoje.',
    },
  ],
};
