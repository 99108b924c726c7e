import type { Topic } from '../topic';

export const logbook: Topic = {
  title: 'Registro',
  sections: [
    {
      heading: 'Fines de semana',
      text: 'Las tandas en un circuito en días seguidos forman un fin de semana. No hay que crear nada antes. El filtro limita la lista a un kart o un circuito.',
    },
    {
      heading: 'Añadir una tanda después',
      text: 'Indica el kart, la hora y el circuito. La tanda toma lo que estaba montado, el desarrollo y los neumáticos anteriores, y la lectura más cercana de ese circuito en un margen de 3 horas.',
    },
    {
      heading: 'Un segundo móvil',
      text: 'Abre un fin de semana, toca Compartir y luego Enviar este fin de semana. Pasa el archivo por AirDrop, Quick Share o Bluetooth, que no necesitan cobertura. En el otro móvil, Recibir un fin de semana muestra qué cambiará antes de combinar.',
    },
  ],
};

export const weekend: Topic = {
  title: 'Un fin de semana',
  sections: [
    {
      heading: 'La tabla',
      text: 'Cada fila es una salida: los karts que rodaron dentro de una misma hora. Una tanda muestra su chiclé, su veredicto y su mejor vuelta. Debajo, el gráfico compara el chiclé de cada kart con el aire.',
    },
    {
      heading: 'Datos de todo el equipo',
      text: 'Toca la hora de una salida y elige una columna. La tecla Siguiente del teclado pasa de kart en kart, y luego a la columna siguiente. El desarrollo y los neumáticos pasan a las tandas que anotes después.',
    },
    {
      heading: 'Pruebas de chiclé',
      text: 'Se puede comparar un día en que un kart usó más de un chiclé. La dispersión es la desviación típica de las vueltas de una tanda, sin las que superan la mejor en más de un 7%. Una diferencia menor puede ser casualidad, y una pista que gana agarre favorece a cualquier chiclé posterior.',
    },
  ],
};

export const run: Topic = {
  title: 'Una tanda',
  sections: [
    {
      heading: 'Qué necesita',
      text: 'Solo la hora y las piezas. El veredicto, los datos y el aire son opcionales, y otro toque quita una opción. El consejo aprende de una tanda con veredicto y aire real. Corregir una tanda no cambia nada más.',
    },
    {
      heading: '¿Fue pobre?',
      text: 'Se pregunta por una tanda si su escape superó el límite del motor, quedó muy por encima de su pico habitual, o bastante por debajo del de un chiclé más rico ese día. Los umbrales son un criterio. Hasta que respondas, la tanda no empobrece ningún consejo ni borra una marca de pobre. Mira antes la bujía y el pistón.',
    },
    {
      heading: 'En mojado',
      text: 'Con Mojado activado, Hoy muestra las últimas tandas en mojado de cada kart y permite fijar el ajuste de tu equipo. Solo puede ser más rico, y empieza en cero.',
    },
  ],
};
