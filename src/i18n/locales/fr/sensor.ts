export const sensor = {
  title: 'Capteur d’air',
  add: 'Capteur Bluetooth',
  pitch: 'L’air, sans rien saisir',
  pitchDetail:
    'Choisissez votre capteur une fois, et Aujourd’hui s’ouvre avec l’air du stand. Ce peut être un RuuviTag, ou tout capteur Bluetooth doté du service Environmental Sensing.',
  find: 'Chercher un capteur',
  searching: 'Recherche…',
  whichIsYours:
    'Touchez le vôtre. S’il y en a plusieurs, approchez-le du téléphone et soufflez dessus : son signal est fort et son humidité grimpe.',
  strong: 'Signal fort',
  weak: 'Signal faible',
  yours: 'Votre capteur',
  forget: 'Oublier ce capteur',
  hang: {
    title: 'Où l’accrocher',
    where: 'À l’ombre, du côté ouvert de l’auvent, à hauteur de poitrine.',
    why: 'Au soleil, dans le fourgon ou près d’un moteur, il indique trop chaud, et l’air chaud donne un gicleur pauvre.',
  },
  state: {
    listening: 'À l’écoute…',
    silent: 'Pas de signal',
    overridden: 'Non utilisé',
    held: 'En attente',
    live: 'En direct',
    steady: 'Stable',
    trend: '{{change}} en {{minutes}} min',
  },
  connect: 'Connecter le capteur',
  askAgain: 'Réessayer',
  openSettings: 'Ouvrir les réglages',
  cause: {
    off: 'Le Bluetooth est coupé',
    denied: 'L’app n’a pas accès au Bluetooth',
    outOfRange: 'Le capteur est hors de portée',
    unsupported: 'Pas de Bluetooth ici',
  },
  remedy: {
    phone: {
      off: 'Activez-le. L’app se remet à l’écoute toute seule.',
      denied:
        'Autorisez-le dans les réglages de l’app. Sur Android, c’est Appareils à proximité ou, jusqu’à la version 11, Position.',
      outOfRange:
        'Rapprochez-vous ou vérifiez sa pile. Jusqu’à Android 11, la position doit aussi être activée.',
      unsupported: 'Ce téléphone n’a pas le Bluetooth Low Energy. Saisissez l’air.',
    },
    browser: {
      off: 'Activez-le dans les réglages de l’appareil.',
      denied: 'Autorisez le Bluetooth pour ce site dans les réglages du navigateur.',
      outOfRange: 'Rapprochez-vous, vérifiez sa pile et fermez toute autre app qui y est connectée.',
      unsupported:
        'Utilisez Chrome ou Edge sur Android, Windows, macOS ou ChromeOS, à une adresse https, ou l’app pour téléphone. Safari et Firefox n’ont pas le Bluetooth, ni Chrome sur iPhone.',
    },
  },
  noTemperature: 'Le capteur ne donne pas de température utilisable. Saisissez l’air.',
  override: {
    reading: 'Votre air remplace les {{temperature}} du capteur',
    figure: 'Une valeur saisie remplace celle du capteur',
    needsAltitude: 'Une pression saisie demande l’altitude',
  },
  handBack: 'Utiliser le capteur',
  rise: {
    title: 'Le capteur est-il au soleil, ou dans le fourgon ?',
    text: 'Il a bondi à {{to}}, ce qui donnerait un gicleur plus pauvre. Les réponses restent à {{from}}.',
    confirm: 'Il fait vraiment {{to}}',
  },
  fall: {
    title: 'Avez-vous pris de l’altitude ?',
    text: 'La pression a chuté à {{to}}, ce qui donnerait un gicleur plus pauvre. Les réponses restent à {{from}}.',
    confirm: 'Il y a vraiment {{to}}',
  },
  where: 'Où êtes-vous ?',
  misfit: 'Les {{pressure}} du capteur ne correspondent pas à {{place}}. Les réponses suivent le capteur.',
} as const;

export const meter = {
  title: 'Journal Kestrel',
  import: 'Importer un journal Kestrel',
  pitch:
    'Exportez le journal en CSV depuis l’app Kestrel. Il complète l’air d’une journée et en donne aux roulages qui n’en ont pas.',
  whichDate: 'Quelle est cette date ?',
  whichDay: 'Jours de ce journal',
  where: 'Indiquez où était l’appareil ce jour-là.',
  adds: 'Relevés à ajouter, un toutes les dix minutes : {{number}}',
  moves: 'Relevés déplacés ici depuis un autre lieu : {{number}}',
  givesAir: 'Roulages qui reçoivent l’air : {{number}}',
  nothingNew: 'Ce jour a déjà été importé.',
  leftOut: 'Relevés écartés : {{some}} sur {{all}}',
  misfit:
    'Leur pression ne correspond pas à {{place}}. Choisissez un autre circuit ou corrigez son altitude.',
  noPressure: 'Ils n’ont pas de pression locale. Choisissez un circuit qui a une altitude.',
  unusual: '{{pressure}} est inhabituel pour {{place}}. L’appareil y était-il ?',
  skipped: 'Lignes du fichier sans heure ou température utilisable : {{number}}',
  asTodaysAir: 'Prendre son dernier relevé comme air du jour',
  endsHot: 'Il finit par une hausse brutale. Un appareil au soleil ou dans la main donne un gicleur pauvre.',
  confirm: 'Importer ce jour',
  imported: 'Air du {{day}} importé',
  refused: 'Ce fichier ne peut pas être importé',
  refusal: {
    unreadable: 'Il n’a pas pu être ouvert. Enregistrez-le sur cet appareil et choisissez-le à nouveau.',
    tooLarge: 'Il dépasse {{megabytes}} Mo. Exportez moins de jours.',
    tooManyReadings: 'Il compte plus de {{most}} relevés. Exportez moins de jours.',
    empty: 'Il est vide.',
    foreign:
      'Ce n’est pas un journal CSV de Kestrel. Exportez-en un depuis l’app Kestrel, et décompressez-le s’il arrive en zip.',
    cut: 'Il s’arrête au milieu d’une ligne. Exportez-le à nouveau.',
    brokenRow: 'La ligne {{line}} est abîmée. Exportez-le à nouveau.',
    noReadings: 'Il n’a aucun relevé avec une heure et une température.',
    noUnit: 'La colonne « {{column}} » n’a pas d’unité. Exportez-le à nouveau, avec sa ligne d’unités.',
  },
} as const;
