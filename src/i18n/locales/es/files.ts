export const files = {
  elsewhere: '{{name}} no se puede leer aquí, pero sí en otra parte de la app.',
  backup: {
    title: 'Copia o fin de semana',
    found: 'Es una copia de seguridad o un fin de semana',
    open: 'Ver qué contiene',
  },
  stations: {
    title: 'Estaciones meteorológicas',
    found: 'Es un archivo de estaciones meteorológicas',
    open: 'Importar las estaciones',
  },
  logger: { found: 'Es el archivo de un registrador de vueltas', open: 'Importar sus datos' },
  meter: { found: 'Es el registro de un medidor', open: 'Importar su aire' },
  logbook: { found: 'Parece un cuaderno', open: 'Abrirlo como cuaderno' },
};
