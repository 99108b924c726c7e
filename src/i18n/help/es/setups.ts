import type { Topic } from '../topic';

export const engine: Topic = {
  title: 'Motor y combustible',
  sections: [
    {
      heading: 'Evo o anterior',
      text: 'Lee las letras tras «VHSB 34»: XS es Evo; QD y QS, anteriores. Un Evo lleva cerca de un 130 y el anterior, cerca de un 165. Un chiclé de Evo en el carburador anterior va un 40% pobre.',
    },
    {
      heading: 'Restrictor',
      text: 'Los Mini y Micro llevan uno. La carburación no sirve de un restrictor a otro.',
    },
    {
      heading: 'Combustible y aceite',
      text: 'La gasolina de surtidor pesa unos 0,75 g/ml. El aceite es el de la mezcla: 50:1 es un 2%, y más aceite empobrece. Con bomba de engrase, pon 0.',
    },
    {
      heading: 'Etanol',
      text: 'El E10 va un 4% más pobre que la gasolina sin etanol: dos o tres puntos de chiclé. Otras cifras aquí eligen otro combustible; para corregir uno o darle nombre, edítalo en el Garaje.',
    },
  ],
};

export const carburetor: Topic = {
  title: 'Carburador',
  sections: [
    {
      heading: 'Alta',
      text: 'El chiclé de alta decide la mezcla a fondo. Un número mayor es más rico.',
    },
    {
      heading: 'Zona media',
      text: 'Cuenta las ranuras desde arriba: 1 es la más pobre. Una aguja más fina o un pulverizador (difusor) más ancho enriquecen. Unos flotadores más pesados enriquecen todo por debajo de tres cuartos de gas.',
    },
    {
      heading: 'Baja',
      text: 'Cuenta las vueltas del tornillo del aire desde cerrado sin apretar. Menos vueltas es más rico, igual que un chiclé de baja mayor.',
    },
    {
      heading: 'Una pieza que no aparece',
      text: 'Las listas muestran lo legal y disponible. «Otra…» admite cualquiera y avisa si está fuera del reglamento.',
    },
  ],
};

export const track: Topic = {
  title: 'Circuito',
  sections: [
    {
      heading: 'Opcional',
      text: 'Un circuito nuevo guarda la altitud y la longitud que indiques aquí. Después, solo cambian al editar el circuito.',
    },
    {
      heading: 'Longitud, tiempo y velocidad',
      text: 'Son para tu registro y dan la velocidad media. No cambian el chiclé. Escribe una vuelta como 62,35 o 1:02,35.',
    },
  ],
};

export const review: Topic = {
  title: 'Resumen y recomendación',
  sections: [
    {
      heading: 'Guardar o recomendar',
      text: '«Guardar así» conserva tu carburación, para anotar lo que llevaste. «Recomendar» la calcula para este aire, y puedes aceptarla o editarla.',
    },
    {
      heading: 'De dónde parte el consejo',
      text: 'De la última prueba del motor; si no, de tu referencia para este motor; si no, de la base. Si varios karts llevan este motor, eliges uno o ninguno.',
    },
    {
      heading: 'El chiclé elegido',
      text: 'El más cercano que tengas, pero nunca uno más de un 3% pobre. Si ninguno sirve, la app dice cuál conseguir.',
    },
  ],
};

export const setup: Topic = {
  title: 'Un reglaje',
  sections: [
    {
      heading: 'Frente a la referencia',
      text: 'La curva y los tres porcentajes muestran cuánto más rico o pobre va este reglaje, cada uno en su propio aire.',
    },
    {
      heading: 'Avisos de mezcla pobre',
      text: 'El aviso llega pasado un 3% pobre y el peligro pasado un 6%, frente a lo comprobado para este motor. Frente a una base, rica a propósito, empiezan en el 12%. Una mezcla que ya fue pobre siempre se marca.',
    },
    {
      heading: 'Historial de cambios',
      text: 'Cada cambio muestra su efecto en la zona que más se movió, junto a la diferencia con la referencia antes y después.',
    },
    {
      heading: 'Editar un reglaje comprobado',
      text: 'La app pregunta por qué. Si lo escribiste mal, se corrige también la prueba. Si estás probando algo, las respuestas siguen partiendo de lo que fue bien hasta que confirmes los nuevos valores.',
    },
  ],
};

export const adapt: Topic = {
  title: 'Adaptar a hoy',
  sections: [
    {
      heading: 'Qué hace',
      text: 'Introduce el aire de hoy para obtener la carburación que mantiene la mezcla de este reglaje. Se guarda como uno nuevo y el anterior se conserva.',
    },
    {
      heading: 'Qué cambia',
      text: 'Primero, el chiclé de alta. El clip se mueve una ranura por cada 5% de densidad, más o menos, y el tornillo del aire, media vuelta como mucho.',
    },
    {
      heading: 'Sin deriva',
      text: 'Adaptar diez veces da lo mismo que adaptar una. Una pieza que cambiaste tú se lleva a partir de tu cambio.',
    },
  ],
};

export const compare: Topic = {
  title: 'Comparación',
  sections: [
    {
      heading: 'Cómo leerla',
      text: 'Elige reglajes para dibujarlos sobre la referencia. La tabla marca los valores distintos y da la diferencia en cada zona de gas.',
    },
    {
      heading: 'Mezcla, no medida de chiclé',
      text: 'Cada reglaje se dibuja en su propio aire, así que dos chiclés distintos pueden dar la misma línea. Cada motor se mide desde su propia base.',
    },
  ],
};

export const startingJet: Topic = {
  title: 'Un chiclé de partida',
  sections: [
    {
      heading: 'Qué necesita',
      text: 'Tu motor, la temperatura y la altitud. La humedad y la presión se suponen hasta que las escribas.',
    },
    {
      heading: 'Rico a propósito',
      text: 'Sin nada comprobado para este motor, el chiclé es una estimación prudente. En un Rotax Max se guarda indicando el carburador, porque un chiclé de Evo griparía el antiguo.',
    },
    {
      heading: 'Luego pruébalo',
      text: 'Guárdalo, móntalo y añade tu kart o moto con el botón que aparece. Tras rodar, di en Hoy si fue pobre, bien o rico.',
    },
  ],
};
