import type { Topic } from '../topic';

export const loggerFiles: Topic = {
  title: 'Archivos del registrador',
  sections: [
    {
      heading: 'Qué archivos',
      text: 'Exporta cada tanda como CSV desde AiM Race Studio o la app de Alfano y elígelos todos a la vez. No cambies el nombre de un archivo Alfano: solo ahí están la fecha y el piloto. La tanda recibe vueltas, mejor vuelta, velocidad punta, régimen máximo, temperatura de escape y de agua y tiempo de marcha. No se guardan muestras ni posiciones.',
    },
    {
      heading: 'Kart y tanda',
      text: 'Un archivo va al kart que nombra su vehículo o su piloto, y a la tanda anotada a menos de 30 minutos del rodaje. Si no la hay, crea una con lo que estaba montado. Lo que no está claro se pregunta una vez y se recuerda en este dispositivo.',
    },
    {
      heading: 'Una respuesta equivocada',
      text: 'Toca el lápiz de un archivo para cambiar su kart, tanda, unidades o sondas. Si ya está importado, vuelve a elegirlo: sus datos se mueven o se corrigen, y nada se duplica.',
    },
  ],
};
