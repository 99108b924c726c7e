import type { Topic } from '../topic';

export const weather: Topic = {
  title: 'El aire de hoy',
  sections: [
    {
      heading: 'Qué introducir',
      text: 'Temperatura, humedad y presión, medidas en el circuito y a la sombra, y la altitud del circuito. Cada circuito recuerda su altitud, así que la siguiente lectura son tres números. El aire frío, seco o con presión alta es más denso y pide un chiclé mayor.',
    },
    {
      heading: 'Con un medidor de box',
      text: 'En «Otras formas» puedes dar el punto de rocío en vez de la humedad, o solo la densidad relativa o la altitud de densidad. Cada medidor las calcula a su manera: usa el mismo para tu reglaje bueno y para hoy.',
    },
    {
      heading: 'Qué significan las cifras',
      text: 'La densidad del aire es el peso del aire húmedo, y es lo que sigue la carburación. La densidad relativa la compara con 1,225 kg/m³. La altitud de densidad es la altura a la que la atmósfera estándar es igual de densa, con la humedad incluida. La densidad del aire seco excluye el vapor de agua.',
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
      text: 'La presión local es la que respira el motor: la marca un barómetro en el circuito, a menudo como presión «de estación» o «absoluta». Las previsiones, las apps y los aeropuertos dan la presión a nivel del mar (QNH), cercana a 1013 hPa a cualquier altura.',
    },
    {
      heading: 'Por qué importa',
      text: 'A 1600 m, una previsión de 1011 hPa son unos 833 hPa en el circuito. Una previsión introducida como local va muy rica. Una lectura de barómetro introducida como nivel del mar se reduce dos veces y va pobre.',
    },
    {
      heading: 'Qué hace la app',
      text: 'Por encima de 50 m pregunta qué tipo has escrito, y el circuito recuerda la respuesta. Si el número parece del otro tipo, se detiene y ofrece la corrección. Más abajo apenas difieren.',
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
      text: 'Con cobertura, descarga aviationweather.gov/data/cache/metars.cache.csv.gz en tu navegador. Es pequeño y contiene los últimos 90 minutos de partes de todo el mundo, del Aviation Weather Center de la NOAA. Luego toca «Importar observaciones» y elígelo. Se conserva el parte más reciente de cada estación.',
    },
    {
      heading: 'Cuándo no fiarse',
      text: 'Un parte de hace más de 3 horas o a más de 50 km se puede usar a propósito, y el reglaje queda marcado. Un termómetro en el circuito es mejor que cualquier estación.',
    },
    {
      heading: 'Altitud',
      text: 'La presión de la estación se lleva a la altitud del circuito. La app prefiere la altitud del móvil, que puede fallar decenas de metros. Corrígela si la conoces: 100 m son cerca de un 1% de densidad.',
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
