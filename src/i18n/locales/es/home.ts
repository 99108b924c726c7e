export const home = {
  'new': 'Nuevo reglaje',
  empty: 'Aún no hay reglajes',
  whyReference:
    'Empieza con un reglaje que sepas que fue bien: como referencia, permite a la app llevar tu propia mezcla a cualquier aire.',
  create: 'Crear un reglaje',
  quickJet: 'Solo quiero un chiclé de partida',
  noReference:
    'Aún no hay referencia. Abre el menú de un reglaje que fue bien y hazlo referencia: los consejos partirán de él.',
  search: 'Buscar reglajes',
  filter: 'Filtrar',
  all: 'Todos',
  noMatch: 'Ningún reglaje coincide',
  showAll: 'Ver todos los reglajes',
  hidden: 'Oculto en la gráfica',
  someDrawn: 'Se dibujan {{lines}} líneas. Filtra u oculta reglajes para ver otros.',
  nothingDrawn: 'Nada que dibujar: estos reglajes están ocultos o filtrados.',
  caveat: {
    stale: 'Parte meteorológico antiguo',
    sample: 'Tiempo de muestra',
    distant: 'Estación lejana',
    assumed: 'Aire en parte supuesto',
  },
  failed: 'No se pudieron leer tus reglajes',
  retry: 'Reintentar',
};
