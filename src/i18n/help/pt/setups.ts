import type { Topic } from '../topic';

export const engine: Topic = {
  title: 'Motor e combustível',
  sections: [
    {
      heading: 'Evo ou antigo',
      text: 'Leia as letras depois de “VHSB 34”: XS é Evo, QD e QS são os antigos. Um Evo usa cerca de um 130, e o antigo cerca de um 165. Um giclê de Evo no carburador antigo fica 40% pobre.',
    },
    {
      heading: 'Restritor',
      text: 'Os motores Mini e Micro precisam de um. A carburação não passa de um restritor para outro.',
    },
    {
      heading: 'Combustível e óleo',
      text: 'A gasolina comum pesa cerca de 0,75 g/ml. O óleo é o da pré-mistura: 50:1 são 2%, e mais óleo empobrece. Com bomba de óleo, digite 0.',
    },
    {
      heading: 'Etanol',
      text: 'O E10 fica cerca de 4% mais pobre do que a gasolina sem etanol: dois ou três pontos de giclê. Outros valores aqui escolhem outro combustível; para corrigir um ou dar-lhe nome, edite-o na Garagem.',
    },
  ],
};

export const carburetor: Topic = {
  title: 'Carburador',
  sections: [
    {
      heading: 'Em alta',
      text: 'O giclê de alta (gicleur principal) regula o acelerador a fundo. Um número maior é mais rico.',
    },
    {
      heading: 'Faixa média',
      text: 'Conte as ranhuras da trava a partir de cima: 1 é a mais pobre. Uma agulha mais fina ou um difusor (pulverizador) mais largo enriquece. Boias mais pesadas enriquecem tudo abaixo de três quartos de acelerador.',
    },
    {
      heading: 'Em baixa',
      text: 'Conte as voltas que o parafuso de ar abre desde fechado sem forçar. Menos voltas enriquece, tal como um giclê de baixa maior.',
    },
    {
      heading: 'Uma peça que não está na lista',
      text: 'As listas mostram o que é permitido e está marcado como disponível. “Outro…” aceita qualquer peça, e avisa se estiver fora das regras.',
    },
  ],
};

export const track: Topic = {
  title: 'Pista',
  sections: [
    {
      heading: 'Opcional',
      text: 'Uma pista nova guarda a altitude e o comprimento indicados aqui. Depois, só mudam ao editar a pista.',
    },
    {
      heading: 'Extensão, tempo e velocidade',
      text: 'Servem para o seu histórico e dão a velocidade média. Não mudam o giclê. Digite uma volta como 62,35 ou 1:02,35.',
    },
  ],
};

export const review: Topic = {
  title: 'Revisão e recomendação',
  sections: [
    {
      heading: 'Guardar ou recomendar',
      text: '“Guardar assim” mantém a sua carburação, para anotar o que usou. “Recomendar” calcula a carburação para este ar, que pode aceitar ou editar.',
    },
    {
      heading: 'De onde parte a recomendação',
      text: 'Da última prova do motor; senão, da sua referência para este motor; senão, da base. Se vários karts têm este motor, você escolhe um ou nenhum.',
    },
    {
      heading: 'O giclê escolhido',
      text: 'O mais próximo dos que tem, mas nunca um mais de 3% pobre. Se nenhum servir, o app indica o giclê a arranjar.',
    },
  ],
};

export const setup: Topic = {
  title: 'Um acerto',
  sections: [
    {
      heading: 'Em relação à referência',
      text: 'A curva e as três porcentagens mostram quanto este acerto é mais rico ou mais pobre, cada um no seu ar.',
    },
    {
      heading: 'Avisos de mistura pobre',
      text: 'O aviso vem acima de 3% pobre e o perigo acima de 6%, em relação ao comprovado para este motor. Diante de uma base, rica de propósito, começam em 12%. Uma mistura que já andou pobre é sempre marcada.',
    },
    {
      heading: 'Histórico',
      text: 'Cada alteração mostra o seu efeito na faixa que mais mudou, ao lado da diferença para a referência antes e depois.',
    },
    {
      heading: 'Editar um acerto comprovado',
      text: 'O app pergunta por quê. Se você digitou errado, a prova também é corrigida. Se está testando algo, as respostas partem do que andou bem até você confirmar os novos valores.',
    },
  ],
};

export const adapt: Topic = {
  title: 'Adaptar a hoje',
  sections: [
    {
      heading: 'O que faz',
      text: 'Informe o ar de hoje para obter a carburação que mantém a mistura deste acerto. É guardada como novo acerto, e o antigo fica.',
    },
    {
      heading: 'O que muda',
      text: 'Primeiro o giclê de alta. A trava muda uma posição a cada cerca de 5% de densidade do ar, e o parafuso de ar meia volta no máximo.',
    },
    {
      heading: 'Sem desvio',
      text: 'Adaptar dez vezes dá a mesma resposta que adaptar uma. Se mudou uma peça por conta própria, o cálculo continua a partir dessa mudança.',
    },
  ],
};

export const compare: Topic = {
  title: 'Comparação',
  sections: [
    {
      heading: 'Como ler',
      text: 'Escolha acertos para desenhá-los sobre a referência. A tabela marca os valores diferentes e dá a diferença em cada faixa de acelerador.',
    },
    {
      heading: 'Mistura, não medida de giclê',
      text: 'Cada acerto é desenhado no seu ar, por isso dois giclês diferentes podem dar a mesma linha. Cada motor é medido a partir do seu acerto base.',
    },
  ],
};

export const startingJet: Topic = {
  title: 'Um giclê inicial',
  sections: [
    {
      heading: 'O que é preciso',
      text: 'O seu motor, a temperatura e a altitude. A umidade e a pressão são presumidas até você as digitar.',
    },
    {
      heading: 'Rico de propósito',
      text: 'Sem nada comprovado para este motor, o giclê é uma estimativa prudente. Num Rotax Max, guarda-se indicando o carburador, porque um giclê de Evo travaria o antigo.',
    },
    {
      heading: 'Depois, teste',
      text: 'Guarde, monte e adicione o seu kart ou moto com o botão que aparece. Depois de andar, diga em Hoje se ficou pobre, certo ou rico.',
    },
  ],
};
