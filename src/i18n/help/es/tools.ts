import type { Topic } from '../topic';

export const parts: Topic = {
  title: 'Piezas y reglamento',
  sections: [
    {
      heading: 'Lo que tienes',
      text: 'Desactiva lo que no esté en tu caja. Las listas, los consejos y las tablas usarán solo el resto.',
    },
    {
      heading: 'Rotax Max Challenge',
      text: 'Aguja, pulverizador, chiclé de baja y flotadores están restringidos. Chiclé de alta, clip y tornillo del aire son libres. Las listas no están verificadas y cambian según el año y el país: consulta tu reglamento y edítalas.',
    },
    {
      heading: 'Otras categorías',
      text: 'El Supermax no figura en ninguna lista que conozcamos, así que usa las del Senior. Los motores Aprilia no tienen reglamento.',
    },
  ],
};

export const preferences: Topic = {
  title: 'Preferencias',
  sections: [
    {
      heading: 'Unidades',
      text: 'Solo cambian lo que escribes y ves. Los reglajes guardados no cambian.',
    },
    {
      heading: 'Motor por defecto',
      text: 'Los reglajes nuevos empiezan con él. Si no hay, con el de tu referencia.',
    },
    {
      heading: 'Ley de corrección',
      text: 'Decide cuánto se mueve el chiclé con el aire. Deja Venturi salvo que tus propios datos digan otra cosa. Cambiarla redibuja las curvas, pero no altera ningún chiclé guardado.',
    },
  ],
};
