export const files = {
  elsewhere: '{{name}} não pode ser lido aqui, mas outra parte do app consegue lê-lo.',
  backup: {
    title: 'Backup ou fim de semana',
    found: 'É um backup ou o arquivo de um fim de semana',
    open: 'Ver o que contém',
  },
  stations: {
    title: 'Estações meteorológicas',
    found: 'É um arquivo de estações meteorológicas',
    open: 'Importar as estações',
  },
  logger: { found: 'É o arquivo de um logger', open: 'Importar os dados' },
  meter: { found: 'É o registro de um medidor', open: 'Importar o ar' },
  logbook: { found: 'Parece um diário', open: 'Abrir como diário' },
};
