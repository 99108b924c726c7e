import type { Topic } from '../topic';

export const weather: Topic = {
  title: 'El aire de hoy',
  sections: [
    {
      heading: 'Qué introducir',
      text: 'Bastan la temperatura, medida a la sombra, y la altitud: con partes reales dan el chiclé con un número de margen 99 veces de cada 100. Un circuito conoce su altitud, así que allí es un solo número. El aire frío es más denso y pide un chiclé mayor.',
    },
    {
      heading: 'Humedad y presión',
      text: 'Escríbelas si las tienes. En blanco, se toman de la última lectura de hoy en este lugar o se suponen: 50% y {{pressureHpa 1013}} a nivel del mar. El aire supuesto queda marcado en todas partes y el chiclé se redondea con más cautela. En un reglaje, toca «Suponer lo que dejé en blanco».',
    },
    {
      heading: 'Con un medidor de box',
      text: 'En «Otras formas» puedes dar el punto de rocío en vez de la humedad, o solo la densidad relativa o la altitud de densidad. Cada medidor las calcula a su manera: usa el mismo para tu reglaje bueno y para hoy.',
    },
    {
      heading: 'Qué significan las cifras',
      text: 'La densidad del aire es el peso del aire húmedo, y es lo que sigue la carburación. La densidad relativa la compara con {{airDensity 1.225}}. La altitud de densidad es la altura a la que la atmósfera estándar es igual de densa, con la humedad incluida. La densidad del aire seco excluye el vapor de agua.',
    },
    {
      heading: 'Al escribir',
      text: 'Valen la coma y el punto, y la tecla ± pone el signo menos. Si un número parece de otra unidad, como 29,92 en inHg, un botón ofrece convertirlo. Nada se convierte hasta que lo tocas.',
    },
  ],
};

export const pressureKinds: Topic = {
  title: 'Presión local o a nivel del mar',
  sections: [
    {
      heading: 'Dos tipos',
      text: 'La presión local es la que respira el motor: la marca un barómetro en el circuito, a menudo como presión «de estación» o «absoluta». Las previsiones, las apps y los aeropuertos dan la presión a nivel del mar (QNH), cercana a {{pressureHpa 1013}} a cualquier altura.',
    },
    {
      heading: 'Por qué importa',
      text: 'A {{altitudeM 1600}}, una previsión de {{pressureHpa 1011}} son unos {{pressureHpa 833}} en el circuito. Una previsión introducida como local va muy rica. Una lectura de barómetro introducida como nivel del mar se reduce dos veces y va pobre.',
    },
    {
      heading: 'Qué hace la app',
      text: 'Por encima de {{altitudeM 50}} pregunta si la presión es de una app del tiempo o de un medidor aquí, y el circuito recuerda la respuesta. Una estación casera o un reloj que marca unos {{pressureHpa 1013}} en altura cuenta como app. Si el número parece del otro tipo, vuelve a preguntar. Si dudas, deja la presión en blanco.',
    },
  ],
};

export const stations: Topic = {
  title: 'Estaciones meteorológicas',
  sections: [
    {
      heading: 'De dónde salen los partes',
      text: 'La app no llama a ningún servicio y tu posición no sale del dispositivo. Busca entre los partes de aeropuertos que vinieron con la app y los que importes. Los primeros son tan antiguos como la app, o una muestra inventada que así se indica.',
    },
    {
      heading: 'Conseguir partes actuales',
      text: 'Con cobertura, abre «Estación cercana» y sigue sus dos pasos: tu navegador descarga metars.cache.csv.gz del Aviation Weather Center de la NOAA y tú eliges ese archivo. Contiene los últimos 90 minutos de partes de todo el mundo. Se conserva el más reciente de cada estación.',
    },
    {
      heading: 'Cuándo no fiarse',
      text: 'Un parte de hace más de 3 horas o a más de {{distanceKm 50}} se puede usar a propósito, y el reglaje queda marcado. Un termómetro en el circuito es mejor que cualquier estación.',
    },
    {
      heading: 'Altitud',
      text: 'La presión de la estación se lleva a la altitud de tu circuito. Sin circuito, la app ofrece la del móvil, que puedes corregir: {{altitudeM 100}} son cerca de un 1% de densidad. Si la estación o el móvil están a más de {{altitudeM 200}} por encima o por debajo de tu lugar, pregunta dónde estás.',
    },
  ],
};

export const metar: Topic = {
  title: 'Pegar un METAR',
  sections: [
    {
      heading: 'Qué es',
      text: 'El parte meteorológico de un aeropuerto: una línea que se renueva cada hora o media hora. Busca «METAR» y tu aeropuerto más cercano, o pide a alguien con cobertura que te lo envíe.',
    },
    {
      heading: 'Qué se lee',
      text: 'En «LIPO 221450Z 15004KT 9999 29/13 Q1013», 221450Z es el día 22 a las 14:50 UTC, 29/13 son la temperatura y el punto de rocío en °C, y Q1013 es la presión a nivel del mar. M significa menos, y A2992 son 29,92 inHg.',
    },
    {
      heading: 'Qué añades tú',
      text: 'La altitud de tu circuito, no la del aeropuerto, y lo que falte en el parte. Pega los partes de uno en uno.',
    },
  ],
};
