export const air = {
  nearestStation: 'Station la plus proche',
  noConnection: 'Pas de connexion',
  otherWays: 'Autres moyens',
  meterShows: 'Ce qu’affiche votre appareil',
  pickTrack: 'Choisir un circuit',
  earlier: 'Reprendre l’air relevé {{age}}',
  pressure: {
    kindMissing: 'Choisissez. À cette altitude, le gicleur en dépend.',
    kindHint:
      'Applis, prévisions et aéroports donnent la pression au niveau de la mer. Un appareil sur le circuit donne la pression locale.',
    atTrack: 'À cette altitude, cela fait {{pressure}} sur le circuit.',
    unusual:
      'Cela fait {{pressure}} au niveau de la mer, ce qui est inhabituel. Vérifiez la pression et l’altitude.',
    looksLike: {
      local:
        '{{pressure}} semble venir d’un appareil à {{altitude}}, pas d’une appli météo. Les confondre donne un gicleur trop petit.',
      seaLevel: '{{pressure}} semble venir d’une appli météo, pas d’un appareil à {{altitude}}.',
    },
    useAs: {
      local: 'Elle vient d’un appareil ici',
      seaLevel: 'Elle vient d’une appli météo',
    },
    keepAs: {
      local: 'Elle vient bien d’un appareil',
      seaLevel: 'Elle vient bien d’une appli météo',
    },
    outOfRange: 'Au niveau de la mer, cela fait {{pressure}}. Il faut entre {{min}} et {{max}}.',
    from: {
      seaLevel: 'Appli météo',
      local: 'Appareil ici',
    },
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
    named: 'Noms de stations importés : {{named}}.',
  },
  values: {
    localPressure: 'Pression locale',
    dryAirDensity: 'Densité de l’air sec',
    local: '{{value}} locale',
    dewPointC: 'point de rosée {{value}}',
    relativeAirDensityPct: '{{value}} de densité relative',
    densityAltitudeM: '{{value}} d’altitude-densité',
  },
  source: {
    meter: 'D’un appareil',
    station: '{{name}}, à {{distance}}',
    metar: 'METAR de {{name}}',
    typed: 'Saisi',
    density: 'Saisi depuis un appareil',
    someStation: 'D’une station',
  },
  caveatTag: {
    stale: 'relevé ancien',
    sample: 'données d’exemple',
    distant: 'station éloignée',
  },
  caveat: {
    stale: 'Cet air datait de plus de {{hours}} heures quand il a été choisi.',
    sample: 'Cet air est un exemple inventé. Ne réglez pas d’après lui.',
    distant:
      'Cet air vient d’une station trop éloignée, trop haute ou trop basse pour valoir sur le circuit.',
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
        text: 'Ces valeurs sont inventées. Ne réglez pas d’après elles.',
      },
      height: {
        title: 'Station à une autre altitude',
        text: '{{height}} de dénivelé vous séparent de {{name}} : sa température peut être très différente de la vôtre.',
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
    none: {
      title: 'Aucune station proche',
      text: 'L’appli n’a pas encore de vrais relevés. Obtenez-les en deux étapes ou saisissez la température.',
    },
  },
  assume: 'Estimer ce qui est resté vide',
  hint: {
    relativeAirDensityPct:
      '100 % correspond à de l’air sec à 15 °C et 1013,25 hPa. Utilisez toujours le même appareil.',
    densityAltitudeM: 'Humidité comprise. Utilisez toujours le même appareil.',
    assumed: 'Estimation : {{value}}',
    assumedPressure: 'Estimation : {{value}} au niveau de la mer',
    kept: 'Du dernier relevé ({{age}}) : {{value}}',
  },
  short: {
    temperatureC: 'Temp.',
    humidityPct: 'Humidité',
    dewPointC: 'Rosée',
    pressureHpa: 'Pression',
  },
  mark: {
    assumed: 'estimée',
    kept: 'de {{time}}',
    station: 'station',
    meter: 'capteur',
  },
  assumed: {
    humidityPct: 'humidité estimée',
    pressureHpa: 'pression estimée',
    both: 'humidité et pression estimées',
  },
  kept: {
    humidityPct: 'humidité de {{time}}',
    pressureHpa: 'pression de {{time}}',
  },
  place: {
    altitudeOf: 'Altitude de {{name}}',
    recorded: 'Cet air a été relevé à {{recorded}}, mais son circuit est {{place}}.',
  },
  where: {
    title: 'Où êtes-vous ?',
    known:
      '{{name}} est à {{elevation}} et votre lieu est {{place}}. Une mauvaise altitude donne un mauvais gicleur.',
    unknown: 'L’appli ignore l’altitude de {{name}}. Votre lieu est {{place}} : confirmez-le ou changez-le.',
    sheet:
      'Ces altitudes sont très différentes, et la mauvaise donne un mauvais gicleur. Choisissez la vôtre.',
    first: 'Indiquez d’abord votre altitude.',
    nearStation: 'Près de {{name}}, {{elevation}}',
    atPlace: '{{place}}, c’est exact',
  },
  blocked: {
    missing: {
      temperatureC: 'Saisissez la température.',
      humidityPct: 'Saisissez l’humidité ou faites-la estimer.',
      dewPointC: 'Saisissez le point de rosée ou faites-le estimer.',
      pressureHpa: 'Saisissez la pression ou faites-la estimer.',
      altitudeM: 'Saisissez l’altitude.',
      relativeAirDensityPct: 'Saisissez la densité relative de l’air.',
      densityAltitudeM: 'Saisissez l’altitude-densité.',
    },
    field: '{{label}} : {{reason}}',
    dewPointAboveTemperature: 'Le point de rosée ne peut pas dépasser la température.',
    pressureKindMissing: 'La pression vient-elle d’une appli météo ou d’un appareil ici ?',
    stationElsewhere: 'Le relevé vient peut-être d’une autre altitude. Indiquez où vous êtes.',
    pressureDoubt: {
      local: '{{pressure}} semble venir d’un appareil ici, pas d’une appli. Précisez.',
      seaLevel: '{{pressure}} semble venir d’une appli, pas d’un appareil ici. Précisez.',
      impossible: '{{pressure}} est impossible à cette altitude. Vérifiez les deux.',
    },
  },
  real: {
    title: 'Obtenir les relevés du jour',
    text: 'La NOAA réunit le dernier relevé de plus de 4000 aéroports dans un petit fichier.',
    download: '1. Le télécharger dans le navigateur',
    pick: '2. Choisir le fichier téléchargé',
    names: 'Pour les noms, télécharger et choisir aussi ce fichier',
  },
};
