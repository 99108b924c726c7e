import type { Topic } from '../topic';

export const reference: Topic = {
  title: 'Tu reglaje de referencia',
  sections: [
    {
      heading: 'Por qué importa',
      text: 'No hay dos motores que pidan el mismo chiclé. La app lleva a un aire nuevo una mezcla que sabes correcta. Sin ella solo puede ofrecer un punto de partida rico.',
    },
    {
      heading: 'Cómo crearla',
      text: 'Cuando el motor empuje limpio y la bujía esté bien, guarda su carburación con el aire de esa tanda y hazla referencia. Un aire mal anotado aquí estropea todas las respuestas.',
    },
    {
      heading: 'Dónde se aplica',
      text: 'Solo se usa con el mismo motor, carburador y restrictor. Con varios motores, da a cada kart su propio reglaje bueno.',
    },
  ],
};

export const graph: Topic = {
  title: 'La gráfica de mezcla',
  sections: [
    {
      heading: 'Cómo leerla',
      text: 'El gas va de cerrado, a la izquierda, a fondo, a la derecha. Más arriba es más rico, y 1,00 es la base del motor. La línea gruesa es tu referencia. Toca la gráfica para leer valores.',
    },
    {
      heading: 'Tres zonas',
      text: 'Hasta un cuarto de gas mandan el chiclé de baja y el tornillo del aire. Hasta tres cuartos, la aguja, el clip y el pulverizador. Por encima, solo el chiclé de alta.',
    },
    {
      heading: 'Hasta dónde fiarse',
      text: 'Es un cálculo, no una medición. A fondo coincide con la tabla de un fabricante de carburadores. Más abajo, fíate más del sentido que de la cantidad.',
    },
  ],
};

export const law: Topic = {
  title: 'La ley de corrección',
  sections: [
    {
      heading: 'Venturi, por defecto',
      text: 'Cerca de un 1% de chiclé por cada 4% de densidad del aire. Queda a un punto, más o menos, de la tabla que publica el fabricante Bing.',
    },
    {
      heading: 'Clásica',
      text: 'La regla de la densidad relativa del paddock, que mueve el chiclé el doble. Con aire poco denso va hasta 16 puntos más pobre que esa tabla, así que los avisos comprueban también con Venturi.',
    },
    {
      heading: 'Con ambas',
      text: 'El aire más denso pide un chiclé mayor. También el combustible más ligero y más aceite, que ocupa el sitio de la gasolina en el chiclé.',
    },
  ],
};

export const presets: Topic = {
  title: 'Valores base',
  sections: [
    {
      heading: 'Estimaciones, no datos de fábrica',
      text: 'Sin referencia para un motor, el consejo parte de su base, elegida tirando a rica. Confírmala en la bujía y guárdala como referencia.',
    },
    {
      heading: 'Las menos fiables',
      text: 'Se sabe menos del Supermax, los Mini y Micro no Evo y los motores Aprilia. Empieza más rico y ve bajando.',
    },
    {
      heading: 'Aprilia',
      text: 'Las cifras son para el VHSB 34. Muchas RS 125 llevan un PHBH de 28 mm, y estos chiclés no le sirven.',
    },
  ],
};

export const plug: Topic = {
  title: 'Leer la bujía',
  sections: [
    {
      heading: 'Cómo hacerlo',
      text: 'Da unas vueltas rápidas con el motor caliente. Córtalo al final de una recta y entra por inercia: volver al ralentí borra lo que pasó a fondo.',
    },
    {
      heading: 'Qué se ve',
      text: 'De canela a marrón es correcto. Blanco o gris claro es pobre, y las motas metálicas indican detonación: enriquece antes de volver a rodar. Negro con hollín o húmedo es rico.',
    },
    {
      heading: 'Sus límites',
      text: 'La gasolina sin plomo y el aceite sintético colorean la bujía despacio. Mira también la cabeza del pistón y la temperatura de escape, y empobrece de paso en paso.',
    },
  ],
};
