import type { Topic } from '../topic';

export const spreadsheets: Topic = {
  title: 'Hojas de cálculo',
  sections: [
    {
      heading: 'Importa tu cuaderno',
      text: 'Elige un libro (.xlsx) o un CSV, con una fila por tanda o reglaje. Las columnas se reconocen por nombre y unidad, como «Chiclé de alta» o «Temp (°F)». Cada fila necesita un chiclé de alta. Si la hoja tiene veredictos, una fila con kart será una tanda, incluso sin aire. Las demás serán reglajes.',
    },
    {
      heading: 'Revisa antes de importar',
      text: 'Mira las horas y las tandas en mojado: deciden lo que enseñan tus tandas. La app pregunta cuando algo admite dos lecturas y recuerda tus respuestas para estas columnas. Toca un valor rellenado para cambiarlo, o una columna para decir qué contiene. Las columnas desconocidas van a las notas. Las filas erróneas se listan y se omiten.',
    },
    {
      heading: 'Impórtalo otra vez',
      text: 'Sigue usando tu hoja. Solo se añaden las filas nuevas, y las modificadas se ofrecen como correcciones, con el valor anterior y el nuevo. Lo que cambiaste o borraste en la app queda así, salvo que lo marques.',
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
