import type { Topic } from '../topic';

export const today: Topic = {
  title: 'Hoy',
  sections: [
    {
      heading: 'Lugar y aire',
      text: 'Elige tu circuito o escribe una altitud, y luego la temperatura. La humedad y la presión se mantienen de antes o se suponen, y así se indica; escríbelas si las tienes. En un día nuevo, confirma que sigues allí. Otro lugar necesita su propio aire.',
    },
    {
      heading: 'Monta o Deja',
      text: 'Cada kart o moto dice Monta o Deja, con las demás piezas que cambiar. Un chiclé se queda mientras esté entre un 1% pobre y un 2% rico. Toca Montado al poner las piezas, para que la app sepa qué lleva cada uno. Sin karts, la respuesta es para tu referencia.',
    },
    {
      heading: 'Tras una tanda',
      text: 'Toca Pobre, Bien o Rica. La tanda se guarda con lo montado y el aire de hoy, o sin aire si la lectura tiene más de 3 horas. Solo Pobre conserva una lectura antigua. Anotar salida guarda una tanda de cada kart, sin veredicto. Activa Mojado con lluvia: una tanda en mojado puede enriquecer el consejo, nunca empobrecerlo.',
    },
    {
      heading: 'La ficha',
      text: 'Toca una respuesta para ver el mejor chiclé, uno de prueba a una medida, la temperatura a la que cambia el chiclé y el cálculo.',
    },
  ],
};

export const tracks: Topic = {
  title: 'Circuitos',
  sections: [
    {
      heading: 'Altitud',
      text: 'Un circuito conserva su altitud, que solo cambia al editarlo. Tu posición puede proponerla. Si cambia, Hoy vuelve a pedir el aire.',
    },
    {
      heading: 'Longitud',
      text: 'Con la longitud, un tiempo de vuelta da la velocidad media. No afecta al chiclé.',
    },
    {
      heading: 'Unir y eliminar',
      text: 'Dale a un circuito el nombre de otro para unirlos. Al eliminar un circuito se conservan sus reglajes y tandas.',
    },
  ],
};
