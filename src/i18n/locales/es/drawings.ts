export const drawings = {
  open: 'Dibujo: {{subject}}',
  stamp: {
    title: '¿Qué carburador es?',
    picture: 'El carburador de lado, con la marca del cuerpo ampliada',
    model: {
      name: 'El modelo',
      text: 'Busca «VHSB\u00a034» en el lateral del cuerpo.',
    },
    letters: {
      name: 'Dos letras grabadas cerca',
      text: 'XS es el carburador Evo. QD o QS es el anterior, que lleva chiclés mucho mayores.',
    },
    note: 'Las letras son pequeñas: limpia el cuerpo y mira por ambos lados. Guíate por ellas y no por la edad del motor, porque los carburadores se cambian.',
  },
  parts: {
    title: 'Las piezas y dónde actúan',
    picture: 'El carburador en sección, con seis piezas numeradas',
    throttle: '{{from}}–{{to}}\u00a0% de gas',
    mainJet: 'Tras el tapón grande bajo la cuba, con su medida grabada. Mayor es más rico.',
    needle: 'Cuelga de la campana por su clip. Su nombre, como K57, está arriba.',
    atomizer: 'El tubo por el que corre la aguja. En una misma serie, un número mayor es más rico.',
    idleJet: 'Dentro de la cuba, junto al chiclé de alta. Mayor es más rico.',
    airScrewTurns: 'Deja entrar aire al circuito de baja. Más cerrado es más rico.',
    floatWeight: 'Los flotadores fijan el nivel de gasolina y llevan su peso marcado. Más peso es más rico.',
    note: 'El aire va de la caja del filtro, a la izquierda, al motor. Cada barra indica dónde influye más la pieza, de gas cerrado a gas a fondo.',
  },
  clip: {
    title: 'Las ranuras de la aguja',
    picture: 'Las cinco ranuras de la aguja, numeradas desde arriba, con el clip en la tercera',
    top: {
      name: 'Ranura superior: la más pobre',
      text: 'La aguja queda baja y deja pasar menos gasolina.',
    },
    middle: {
      name: 'El clip, aquí en la ranura 3',
      text: 'Cuenta desde el extremo romo hasta la ranura en que está.',
    },
    bottom: {
      name: 'Ranura inferior: la más rica',
      text: 'La aguja sube y deja pasar más gasolina.',
    },
    note: 'La aguja está en la campana, bajo la tapa del carburador. Algunas solo tienen cuatro ranuras.',
  },
  airScrew: {
    title: 'Contar las vueltas del tornillo del aire',
    picture: 'El carburador de lado, con sus dos tornillos numerados',
    turnsPicture: 'La ranura del tornillo cerrado, a media vuelta y a una vuelta',
    screw: {
      name: 'El tornillo del aire',
      text: 'El pequeño, hacia la caja del filtro.',
    },
    idleSpeed: {
      name: 'Este no',
      text: 'El grande regula el ralentí.',
    },
    close: {
      name: 'Ciérralo con suavidad',
      text: 'Con el motor parado, gira en sentido horario hasta que apoye. Eso es 0. Forzarlo daña la punta.',
    },
    count: {
      name: 'Cuenta las vueltas al abrir',
      text: 'Sigue un extremo de la ranura. Con solo media vuelta ya se ve igual.',
    },
    note: 'Para saber cómo está ahora, cuenta las vueltas al cerrarlo y ábrelo otras tantas.',
  },
  plug: {
    title: 'Colores de la bujía',
    lean: 'Blanca o gris claro, quizá con motas. Monta un chiclé mayor antes de volver a rodar.',
    right: 'De marrón claro a oscuro, y seca.',
    rich: 'Negra, con hollín o húmeda.',
    note: 'Mira el cono de cerámica justo después de rodar a fondo. Una vuelta lenta de regreso lo oscurece y puede ocultar una mezcla pobre. La bujía quema.',
  },
};
