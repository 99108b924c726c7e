export const air = {
  nearestStation: 'Station la plus proche',
  noConnection: 'Pas de connexion',
  otherWays: 'Autres moyens',
  meterShows: 'Ce qu’affiche votre appareil',
  pickTrack: 'Choisir un circuit',
  atTrack: 'Circuit : {{name}}',
  earlier: 'Reprendre l’air relevé {{age}}',
  relativeHint: '100 % correspond à de l’air sec à 15 °C et 1013,25 hPa. Utilisez toujours le même appareil.',
  densityAltitudeHint: 'Humidité comprise. Utilisez toujours le même appareil.',
  dewPointAbove: 'Le point de rosée ne peut pas dépasser la température.',
  pressure: {
    kindMissing: 'Choisissez le type de cette pression.',
    kindHint: 'Locale : un baromètre sur le circuit. Niveau de la mer : la météo ou une appli.',
    atTrack: 'À cette altitude, cela fait {{pressure}} sur le circuit.',
    unusual:
      'Cela fait {{pressure}} au niveau de la mer, ce qui est inhabituel. Vérifiez la pression et l’altitude.',
    looksLike: {
      local: '{{pressure}} ressemble à un baromètre sur le circuit, pas à une pression au niveau de la mer.',
      seaLevel:
        '{{pressure}} ressemble à une pression au niveau de la mer, pas à un baromètre à {{altitude}}.',
    },
    useAs: { local: 'La prendre comme locale', seaLevel: 'La prendre au niveau de la mer' },
    keepAs: { local: 'Elle est bien locale', seaLevel: 'Elle est bien au niveau de la mer' },
    outOfRange: 'Au niveau de la mer, cela fait {{pressure}}. Il faut entre {{min}} et {{max}}.',
  },
  metar: {
    paste: 'Coller un METAR',
    label: 'METAR',
    hint: 'Un relevé d’aéroport, comme LIPO 221450Z 15004KT 9999 29/13 Q1013',
    use: 'Utiliser ce relevé',
    lacks: {
      temperatureC: 'Le relevé n’a pas de température. Saisissez-la.',
      humidityPct: 'Le relevé n’a pas de point de rosée utilisable. Saisissez l’humidité.',
      pressureHpa: 'Le relevé n’a pas de pression au niveau de la mer (QNH). Saisissez la pression.',
      altitudeM: 'Un METAR n’a pas d’altitude. Saisissez celle du circuit.',
    },
    refused: {
      tooLong: 'Ce texte est trop long pour un METAR. Collez un seul relevé.',
      notAReport:
        'Ce n’est pas un METAR. Un relevé commence par une station et une heure, comme LIPO 221450Z.',
      forecast: 'C’est une prévision (TAF). Collez plutôt le METAR.',
      severalReports: 'Il y a plusieurs relevés. Collez seulement celui que vous voulez.',
      noValues: 'Ce relevé n’a ni température ni pression. Essayez une autre station.',
    },
  },
  import: {
    action: 'Importer des relevés',
    busy: 'Importation…',
    done: 'Stations importées : {{kept}}. Lignes écartées, inutilisables ou en double : {{dropped}}.',
    failed: 'Rien n’a été importé',
    refused: {
      tooLarge: 'Le fichier dépasse {{megabytes}} Mo, compressé ou non.',
      tooManyRows: 'Le fichier a plus de {{rows}} lignes.',
      damaged: 'Le fichier est incomplet ou endommagé. Téléchargez-le à nouveau.',
      notObservations:
        'Ce n’est pas un fichier de relevés. Choisissez metars.cache.csv.gz de la NOAA, tel que téléchargé.',
      noneUsable:
        'Aucun relevé du fichier n’a de position, d’altitude, d’heure, de température, d’humidité et de pression utilisables.',
      unreadable: 'Impossible d’ouvrir le fichier. Enregistrez-le sur cet appareil et réessayez.',
    },
  },
  values: {
    localPressure: 'Pression locale',
    dryAirDensity: 'Densité de l’air sec',
    summary: '{{temperature}} · {{humidity}} · {{pressure}} locale',
    densitySummary: '{{relative}} de densité relative',
  },
  source: {
    manual: 'Saisi',
    meter: 'Saisi depuis un appareil',
    station: '{{name}}, à {{distance}}',
    metar: 'METAR de {{name}}',
    withAge: '{{source}} · {{age}}',
  },
  caveatTag: { stale: 'relevé ancien', sample: 'données d’exemple', distant: 'station éloignée' },
  caveat: {
    stale: 'Cet air datait de plus de {{hours}} heures quand il a été choisi.',
    sample: 'Cet air est un exemple inventé. Ne réglez pas d’après lui.',
    distant: 'Cet air vient d’une station trop éloignée pour valoir sur le circuit.',
  },
  sheet: {
    locating: 'Recherche de la station la plus proche…',
    use: 'Utiliser cet air',
    useAnyway: 'L’utiliser quand même',
    typeInstead: 'Saisir l’air à la main',
    retry: 'Réessayer',
    openSettings: 'Ouvrir les paramètres',
    denied: {
      title: 'Localisation non autorisée',
      text: 'Votre position sert à trouver une station et ne quitte jamais cet appareil. Autorisez la localisation dans les paramètres du téléphone ou du navigateur, ou saisissez l’air.',
    },
    unavailable: {
      title: 'Position introuvable',
      text: 'Vérifiez que la localisation est activée, sortez et réessayez, ou saisissez l’air.',
    },
    noData: {
      title: 'Données météo indisponibles',
      text: 'Impossible de lire les données des stations. Importez des relevés ou saisissez l’air.',
    },
    caveat: {
      distant: {
        title: 'Aucune station proche',
        text: '{{name}} est à {{distance}}. Au-delà de {{limit}}, l’air peut être très différent.',
      },
      stale: {
        title: 'Relevé ancien',
        text: 'Émis {{age}}. En {{hours}} heures, l’air peut changer d’une taille de gicleur.',
      },
      sample: {
        title: 'Données d’exemple',
        text: 'Ces valeurs sont inventées. Importez des relevés pour en avoir de vraies.',
      },
    },
    thisOneDistant: 'Station éloignée',
    station: 'à {{distance}} · altitude {{elevation}}',
    reported: 'Émis {{age}} ({{time}})',
    otherStation: 'à {{distance}} · {{age}}',
    otherStations: 'Autres stations',
    trackAltitude: 'Altitude du circuit',
    altitudeFrom: {
      device: 'Téléphone : {{altitude}}',
      form: 'Saisie : {{altitude}}',
      station: 'Station : {{altitude}}',
    },
    altitudeHint: {
      seaLevel:
        'La pression est ramenée à cette altitude. Un téléphone peut se tromper de dizaines de mètres : corrigez-la si vous la connaissez.',
      local: 'Cette station donne sa propre pression locale, utilisée telle quelle.',
    },
  },
};
