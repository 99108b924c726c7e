import type { Topic } from '../topic';

export const spreadsheets: Topic = {
  title: 'Hojas de cálculo',
  sections: [
    {
      heading: 'Importa tu cuaderno',
      text: 'Guárdalo como «CSV UTF-8», con una fila por reglaje o tanda. Las columnas se reconocen por nombre y unidad, como «Chiclé de alta» o «Temp (°F)». Cada fila necesita un chiclé de alta y una temperatura o densidad del aire. Con kart y veredicto (pobre, bien o rica) será una tanda; si no, un reglaje.',
    },
    {
      heading: 'Revisa antes de importar',
      text: 'La app pregunta siempre que una fecha, unidad, motor, carburador o tipo de presión admita dos lecturas, porque un error daría un chiclé equivocado. Muestra cada valor que ha tenido que rellenar: tócalo para cambiarlo. Toca una columna para decir qué contiene. Las columnas desconocidas van a las notas.',
    },
    {
      heading: 'Filas erróneas',
      text: 'Se listan por número y se omiten. Corrígelas en tu hoja e importa otra vez: las filas ya importadas no se duplican. Una fila modificada cuenta como nueva.',
    },
    {
      heading: 'Exportar',
      text: 'Elige cómo escribe los números tu hoja de cálculo para que abra bien el archivo. Conserva la última columna: permite recuperarlo exactamente. Para llevarlo todo a otro móvil, haz una copia de seguridad.',
    },
  ],
};

export const sharing: Topic = {
  title: 'Compartir un reglaje',
  sections: [
    {
      heading: 'Enviarlo',
      text: 'Deja que el otro móvil escanee el código, o envía el enlace o el texto. El reglaje viaja dentro del enlace, sin servidor: nombre, motor, piezas, combustible, aire, circuito, tiempo por vuelta y velocidad punta. Tus notas se quedan contigo.',
    },
    {
      heading: 'Recibirlo',
      text: 'Abre el enlace. Si no abre tu app, cópialo y pégalo en «Recibir un reglaje». Verás su curva junto a la tuya antes de guardarlo.',
    },
    {
      heading: 'Antes de montarlo',
      text: 'No hay dos motores que pidan la misma mezcla, y el aire ha cambiado. Un reglaje compartido nunca sustituye tu referencia, y se comprueba frente a la tuya si va pobre. Adáptalo al aire de hoy, empieza rico y mira la bujía.',
    },
  ],
};
