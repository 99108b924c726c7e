export const sensor = {
  title: 'Air sensor',
  add: 'Bluetooth sensor',
  pitch: 'Air that fills itself',
  pitchDetail:
    'Choose your sensor once, and Today opens with the pit’s own air. It can be a RuuviTag, or any Bluetooth sensor with the Environmental Sensing service.',
  find: 'Find a sensor',
  searching: 'Searching…',
  whichIsYours:
    'Tap yours. If there are several, hold it to the phone and breathe on it: its signal is strong, and its humidity jumps.',
  strong: 'Strong signal',
  weak: 'Weak signal',
  yours: 'Your sensor',
  forget: 'Forget this sensor',
  hang: {
    title: 'Where to hang it',
    where: 'In the shade at the awning’s open side, at chest height.',
    why: 'In the sun, in the van or near an engine it reads hot, and hot air gives a lean jet.',
  },
  state: {
    listening: 'Listening…',
    silent: 'Not heard',
    overridden: 'Not in use',
    held: 'On hold',
    live: 'Live',
    steady: 'Live, steady',
    trend: '{{change}} in {{minutes}} min',
  },
  connect: 'Connect the sensor',
  askAgain: 'Try again',
  openSettings: 'Open Settings',
  cause: {
    off: 'Bluetooth is off',
    denied: 'The app may not use Bluetooth',
    outOfRange: 'The sensor is out of range',
    unsupported: 'No Bluetooth here',
  },
  remedy: {
    phone: {
      off: 'Switch it on. The app then listens again by itself.',
      denied:
        'Allow it in the app’s settings. Android calls it Nearby devices or, up to version 11, Location.',
      outOfRange: 'Go closer, or check its battery. Android 11 and older also need Location switched on.',
      unsupported: 'This phone has no Bluetooth Low Energy. Type the air instead.',
    },
    browser: {
      off: 'Switch it on in the device’s settings.',
      denied: 'Allow Bluetooth in the browser’s settings for this site.',
      outOfRange: 'Go closer, check its battery, and close any other app that is connected to it.',
      unsupported:
        'Use Chrome or Edge on Android, Windows, macOS or ChromeOS, at an https address, or the phone app. Safari and Firefox have no Bluetooth, nor has Chrome on an iPhone.',
    },
  },
  noTemperature: 'The sensor gives no usable temperature. Type the air.',
  override: {
    reading: 'Your air overrides the sensor’s {{temperature}}',
    figure: 'A typed figure overrides the sensor’s',
    needsAltitude: 'A typed pressure needs the altitude',
  },
  handBack: 'Use the sensor',
  rise: {
    title: 'Is the sensor in the sun, or in the van?',
    text: 'It has jumped to {{to}}, which would give a leaner jet. The answers stay at {{from}}.',
    confirm: 'It really is {{to}}',
  },
  fall: {
    title: 'Have you moved to higher ground?',
    text: 'The pressure has fallen to {{to}}, which would give a leaner jet. The answers stay at {{from}}.',
    confirm: 'It really is {{to}}',
  },
  where: 'Where are you?',
  misfit: 'The sensor’s {{pressure}} does not fit {{place}}. The answers follow the sensor.',
} as const;

export const meter = {
  title: 'Kestrel log',
  import: 'Import a Kestrel log',
  pitch:
    'Export the log as CSV from the Kestrel app. It fills in a day’s air, and gives air to runs that have none.',
  whichDate: 'Which date is this?',
  whichDay: 'Days in this log',
  where: 'Say where the meter was that day.',
  adds: 'Readings to add, one for every ten minutes: {{number}}',
  moves: 'Readings that move here from another place: {{number}}',
  givesAir: 'Runs that get air: {{number}}',
  nothingNew: 'This day has been imported already.',
  leftOut: 'Readings left out: {{some}} of {{all}}',
  misfit: 'Their pressure does not fit {{place}}. Choose another track, or correct its altitude.',
  noPressure: 'They have no station pressure. Choose a track that has an altitude.',
  unusual: '{{pressure}} is unusual for {{place}}. Was the meter there?',
  skipped: 'Rows of the file without a usable time or temperature: {{number}}',
  asTodaysAir: 'Make its last reading today’s air',
  endsHot: 'It ends in a sudden rise. A meter in the sun or in a hand gives a lean jet.',
  confirm: 'Import this day',
  imported: 'Air of {{day}} imported',
  refused: 'This file cannot be imported',
  refusal: {
    unreadable: 'It could not be opened. Save it on this device and choose it again.',
    tooLarge: 'It is over {{megabytes}} MB. Export fewer days.',
    tooManyReadings: 'It has over {{most}} readings. Export fewer days.',
    empty: 'It is empty.',
    foreign:
      'It is not a Kestrel’s CSV log. Export one from the Kestrel app, and unpack it if it comes as a zip.',
    cut: 'It stops in the middle of a row. Export it again.',
    brokenRow: 'Row {{line}} is damaged. Export it again.',
    noReadings: 'It has no reading with a time and a temperature.',
    noUnit: 'The column “{{column}}” names no unit. Export it again, with its row of units.',
  },
} as const;
