export const files = {
  elsewhere: '{{name}} non si può leggere qui, ma un’altra parte dell’app può farlo.',
  backup: {
    title: 'Backup o weekend',
    found: 'È un backup o il file di un weekend',
    open: 'Guarda cosa contiene',
  },
  stations: { title: 'Stazioni meteo', found: 'È un file di stazioni meteo', open: 'Importa le stazioni' },
  logger: { found: 'È il file di un logger', open: 'Importa i suoi dati' },
  meter: { found: 'È il registro di uno strumento meteo', open: 'Importa la sua aria' },
  logbook: { found: 'Sembra un registro', open: 'Aprilo come registro' },
};
