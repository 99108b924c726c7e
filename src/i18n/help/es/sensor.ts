import type { Topic } from '../topic';

export const sensor: Topic = {
  title: 'Sensor de aire',
  sections: [
    {
      heading: 'Elegirlo',
      text: 'Elige tu sensor una vez, en el Garaje o en Otras formas, en Hoy. La app escucha solo a ese, y solo mientras está en primer plano. Un navegador puede pedir un toque en Conectar en cada visita.',
    },
    {
      heading: 'Siempre a la sombra',
      text: 'Un sensor caliente da un chiclé pobre. Tras una subida brusca, las respuestas mantienen la temperatura anterior hasta que se enfríe o la confirmes. La app no nota si se calienta despacio o si ya estaba caliente al principio.',
    },
    {
      heading: 'El lugar',
      text: 'Un sensor que mide la presión no necesita altitud. En un día nuevo, o si la presión no cuadra con tu circuito, la app pregunta dónde estás. Las respuestas no esperan, pero las tandas quedan sin circuito hasta que lo digas. Sin lugar, una caída brusca de presión solo cuenta cuando la confirmas.',
    },
    {
      heading: 'Escribir encima',
      text: 'Una temperatura escrita sustituye al sensor durante 3 horas, o hasta que toques Usar el sensor. Una humedad o presión escrita solo sustituye ese valor. Lo que el sensor no da se conserva de antes o se supone, y se marca.',
    },
  ],
};

export const meterLog: Topic = {
  title: 'Registro Kestrel',
  sections: [
    {
      heading: 'Día a día',
      text: 'Elige el día y el circuito. Se guarda una lectura cada diez minutos, e importar el día otra vez no añade nada. El reloj del medidor debe llevar la hora del teléfono.',
    },
    {
      heading: 'Tandas y aire de hoy',
      text: 'Una tanda sin aire toma la lectura más cercana dentro de 30 minutos, y la vista previa indica qué respuestas cambian. Una última lectura de menos de 3 horas se ofrece como aire de hoy.',
    },
  ],
};
