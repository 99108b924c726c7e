import type { Topic } from '../topic';

export const jetChart: Topic = {
  title: 'Tabla de chiclés',
  sections: [
    {
      heading: 'Cómo leerla',
      text: 'Cada casilla da el chiclé de alta y el clip para su aire. La amarilla es la de hoy. En la tabla de un kart, el chiclé montado puede quedarse en todas las casillas con recuadro. Entre dos casillas, elige el chiclé mayor.',
    },
    {
      heading: 'Presión o altitud',
      text: 'Usa la presión en un mismo circuito: es del mismo tipo que tu lectura, local o a nivel del mar. La altitud llega hasta {{altitudeM 4000}}. Si solo diste una densidad, la tabla sigue la densidad.',
    },
    {
      heading: 'La ficha de box',
      text: 'Compártela para imprimir una página para la tapa de la caja de herramientas. Añade el tornillo del aire y los chiclés que llevar.',
    },
  ],
};

export const plan: Topic = {
  title: 'Planear un día o una ruta',
  sections: [
    {
      heading: 'Día de circuito',
      text: 'Elige el circuito y escribe la mínima y la máxima previstas. Cada kart empieza con el chiclé de la hora más fría. Con el calor ese chiclé solo va más rico, así que es seguro todo el día. Compensa cambiar donde Hoy dejaría de decir Deja.',
    },
    {
      heading: 'Ruta',
      text: 'Para una moto, indica el punto más bajo y el más alto en vez de un circuito. El chiclé es el del punto más bajo a la hora más fría. Si montas uno menor al subir, deshaz el cambio a la misma altitud al bajar: en el valle va pobre.',
    },
    {
      heading: 'Qué llevar',
      text: 'La lista de un día tiene cada medida que Hoy podría pedir con ese aire, una por cada kart que pueda necesitarla, contando los chiclés montados. La ficha de box reúne todo el plan en una página. Un plan nunca cambia el lugar ni el aire de hoy.',
    },
  ],
};

export const symptoms: Topic = {
  title: 'Usar la guía de síntomas',
  sections: [
    {
      heading: 'Dónde y cómo',
      text: 'Di dónde falla el motor y qué hace. Las curvas lentas apuntan al tornillo del aire, el gas parcial al clip y la recta al chiclé de alta.',
    },
    {
      heading: 'Paso a paso',
      text: 'La guía propone un paso desde lo que está montado y avisa si el motor quedaría pobre. Toca Montado cuando esté hecho y vuelve a rodar antes del siguiente paso.',
    },
    {
      heading: 'Cuando no es carburación',
      text: 'Si un paso no cambia nada, deja la pieza como estaba y repasa las otras causas que da la guía.',
    },
  ],
};
