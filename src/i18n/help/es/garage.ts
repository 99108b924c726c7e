import type { Topic } from '../topic';

export const garage: Topic = {
  title: 'Garaje',
  sections: [
    {
      heading: 'Añadir un kart o una moto',
      text: 'Elige su motor e indica qué chiclé de alta lleva. Si iba bien, da la temperatura y la altitud de aquel día: todas las respuestas partirán de ahí. Si no lo sabes, parten de tu referencia o de la base, que es rica a propósito.',
    },
    {
      heading: 'Motores de repuesto',
      text: 'Añade el primero desde el menú de la página de un kart. Un motor se lleva sus chiclés, pruebas y tandas al kart en que se monte. Al retirar un repuesto se conserva su historial.',
    },
    {
      heading: 'Pocos de una medida',
      text: 'Cuenta tus chiclés de alta en Piezas, incluidos los montados. Hoy y la lista de qué llevar avisan cuando más karts necesitan una medida de los que tienes, y nombran el siguiente más rico que queda libre.',
    },
  ],
};

export const kart: Topic = {
  title: 'Un kart y su motor',
  sections: [
    {
      heading: 'Qué lleva montado',
      text: 'Mantenlo al día: las tandas se anotan con estas piezas, y a ellas se refiere el consejo de no cambiar.',
    },
    {
      heading: 'Pruebas',
      text: 'Una prueba dice que una carburación iba bien, con un combustible y un aire. Cuenta la última. Si la descartas, vuelve a contar la anterior.',
    },
    {
      heading: 'La estimación',
      text: 'Tus veredictos de las tandas en seco apuntan a un chiclé. Al aceptar la estimación, pasa a ser una prueba. Empobrece como mucho unos dos puntos desde la última tanda, y nunca hasta una mezcla que fue pobre.',
    },
    {
      heading: 'El motor',
      text: 'El tiempo de uso suma las tandas con duración desde la última revisión. Campana, escape, caja de aire y bujía no entran en ningún cálculo, pero cambiar uno da un aviso hasta que haya una prueba nueva.',
    },
  ],
};

export const fuels: Topic = {
  title: 'Combustibles',
  sections: [
    {
      heading: 'Cambiar de combustible',
      text: 'Pasar un kart o el equipo a otro combustible cambia los chiclés a partir de ahora. Las tandas y pruebas anteriores conservan el que tenían.',
    },
    {
      heading: 'Corregir un combustible',
      text: 'Editar sus valores significa que siempre estuvieron mal, y corrige todo lo que rodó con él. Antes ves qué respuestas cambian.',
    },
    {
      heading: 'Etanol',
      text: 'La gasolina E10 va cerca de un 4% más pobre que la E0: casi tres puntos en un 130. Un combustible sin porcentaje indicado cuenta como E0.',
    },
  ],
};
