import type { Topic } from '../topic';

export const board: Topic = {
  title: 'Pizarra y karts',
  sections: [
    {
      heading: 'Entre mangas',
      text: 'Introduce el aire una vez. Cada kart dice Monta o Deja, con los cambios de clip o tornillo. Toca Montado al poner las piezas, para que la app sepa qué lleva cada kart. Sin karts, la pizarra responde para tu referencia.',
    },
    {
      heading: 'Tras una tanda',
      text: 'Toca pobre, bien o rica. Se guardan el aire y la carburación montada. Abre el kart para añadir tiempo, temperaturas o color de bujía, o para corregir una tanda.',
    },
    {
      heading: 'Aprendizaje',
      text: 'Los veredictos en seco estiman la riqueza que pide el motor. Acéptala como objetivo y el consejo se acercará a ella, empobreciendo como mucho un 3,5% por paso. Nunca vuelve a una mezcla marcada como pobre, salvo que tandas posteriores lo desmientan. El tiempo por vuelta no enseña nada.',
    },
  ],
};
