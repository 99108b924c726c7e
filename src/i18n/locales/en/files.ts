export const files = {
  elsewhere: '{{name}} cannot be read here, but another part of the app can read it.',
  backup: {
    title: 'Backup or weekend file',
    found: 'This is a backup or a weekend file',
    open: 'See what it holds',
  },
  stations: {
    title: 'Weather stations',
    found: 'This is a file of weather stations',
    open: 'Import the stations',
  },
  logger: { found: 'This is a lap logger’s file', open: 'Import its figures' },
  meter: { found: 'This is a weather meter’s log', open: 'Import its air' },
  logbook: { found: 'This looks like a logbook', open: 'Open it as a logbook' },
} as const;
