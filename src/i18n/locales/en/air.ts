export const air = {
  nearestStation: 'Nearest station',
  noConnection: 'No connection',
  otherWays: 'Other ways',
  meterShows: 'What your meter shows',
  pickTrack: 'Choose a track',
  earlier: 'Use the air from {{age}}',
  pressure: {
    kindMissing: 'Choose one. At this altitude they give different jets.',
    kindHint:
      'Apps, forecasts and airports give sea-level pressure. A meter at the track gives local pressure.',
    atTrack: 'At this altitude that is {{pressure}} at the track.',
    unusual: 'That is {{pressure}} at sea level, which is unusual. Check the pressure and the altitude.',
    looksLike: {
      local:
        '{{pressure}} looks like a meter at {{altitude}}, not a weather app. Mixing them up gives too small a jet.',
      seaLevel: '{{pressure}} looks like a weather app, not what a meter shows at {{altitude}}.',
    },
    useAs: {
      local: 'It is from a meter here',
      seaLevel: 'It is from a weather app',
    },
    keepAs: {
      local: 'It really is from a meter',
      seaLevel: 'It really is from a weather app',
    },
    outOfRange: 'At sea level that is {{pressure}}. It must be from {{min}} to {{max}}.',
    from: {
      seaLevel: 'Weather app',
      local: 'Meter here',
    },
  },
  metar: {
    paste: 'Paste a METAR',
    label: 'METAR',
    hint: 'One airport report, such as LIPO 221450Z 15004KT 9999 29/13 Q1013',
    use: 'Use this report',
    lacks: {
      temperatureC: 'The report has no temperature. Type it in.',
      humidityPct: 'The report has no usable dew point. Type the humidity.',
      pressureHpa: 'The report has no sea-level pressure (QNH). Type the pressure.',
      altitudeM: 'A METAR has no altitude. Type the altitude of the track.',
    },
    refused: {
      tooLong: 'This text is too long for a METAR. Paste one report.',
      notAReport: 'This is not a METAR. A report starts with a station and a time, such as LIPO 221450Z.',
      forecast: 'This is a forecast (TAF). Paste the METAR instead.',
      severalReports: 'There is more than one report here. Paste only the one you want.',
      noValues: 'This report has no temperature and no pressure. Try another station.',
    },
  },
  import: {
    action: 'Import observations',
    busy: 'Importing…',
    done: 'Stations imported: {{kept}}. Rows left out as unusable or repeated: {{dropped}}.',
    failed: 'Nothing was imported',
    refused: {
      tooLarge: 'The file is over {{megabytes}} MB, packed or unpacked.',
      tooManyRows: 'The file has more than {{rows}} rows.',
      damaged: 'The file is cut short or damaged. Download it again.',
      notObservations:
        'This is not an observations file. Choose metars.cache.csv.gz from NOAA, as it was downloaded.',
      noneUsable:
        'No report in the file has a usable position, elevation, time, temperature, humidity and pressure.',
      unreadable: 'The file could not be opened. Save it on this device and try again.',
    },
    named: 'Station names imported: {{named}}.',
  },
  values: {
    localPressure: 'Local pressure',
    dryAirDensity: 'Dry-air density',
    local: '{{value}} local',
    dewPointC: 'dew point {{value}}',
    relativeAirDensityPct: '{{value}} relative air density',
    densityAltitudeM: '{{value}} density altitude',
  },
  source: {
    meter: 'From a meter',
    station: '{{name}}, {{distance}} away',
    metar: 'METAR from {{name}}',
    typed: 'Typed in',
    density: 'Typed in from a meter',
    someStation: 'From a station',
  },
  caveatTag: {
    stale: 'old reading',
    sample: 'sample data',
    distant: 'distant station',
  },
  caveat: {
    stale: 'This air was more than {{hours}} hours old when it was chosen.',
    sample: 'This air is made-up sample data. Do not jet from it.',
    distant: 'This air is from a station too far away, or too far above or below, to speak for the track.',
  },
  sheet: {
    locating: 'Finding the nearest station…',
    use: 'Use this air',
    useAnyway: 'Use it anyway',
    typeInstead: 'Type the air instead',
    retry: 'Try again',
    openSettings: 'Open settings',
    denied: {
      title: 'Location is not allowed',
      text: 'Your position is needed to find a station, and it never leaves this device. Allow location in the settings of your phone or browser, or type the air in.',
    },
    unavailable: {
      title: 'No position found',
      text: 'Check that location is switched on, step outside and try again, or type the air in.',
    },
    noData: {
      title: 'Weather data unavailable',
      text: 'The station data could not be read. Import observations, or type the air in.',
    },
    caveat: {
      distant: {
        title: 'No nearby station',
        text: '{{name}} is {{distance}} away. Beyond {{limit}} the air can be very different.',
      },
      stale: {
        title: 'Old report',
        text: 'It is from {{age}}. Air can move a jet size in {{hours}} hours.',
      },
      sample: {
        title: 'Sample data',
        text: 'These values are made up. Do not jet from them.',
      },
      height: {
        title: 'Station at another height',
        text: '{{height}} of height lie between you and {{name}}, so its temperature can be far from yours.',
      },
    },
    thisOneDistant: 'Distant station',
    station: '{{distance}} away · elevation {{elevation}}',
    reported: 'Reported {{age}} ({{time}})',
    otherStation: '{{distance}} away · {{age}}',
    otherStations: 'Other stations',
    trackAltitude: 'Altitude of the track',
    altitudeFrom: {
      device: 'Phone: {{altitude}}',
      form: 'Entered: {{altitude}}',
      station: 'Station: {{altitude}}',
    },
    altitudeHint: {
      seaLevel:
        'The pressure is carried to this altitude. A phone can be tens of metres out, so correct it if you know better.',
      local: 'This station gives its own local pressure, which is used as it stands.',
    },
    none: {
      title: 'No nearby station',
      text: 'The app has no real reports yet. Get them in two steps, or type the temperature.',
    },
  },
  assume: 'Assume what I left blank',
  hint: {
    relativeAirDensityPct: '100% is dry air at 15 °C and 1013.25 hPa. Use the same meter every time.',
    densityAltitudeM: 'Including humidity. Use the same meter every time.',
    assumed: 'Assumed: {{value}}',
    assumedPressure: 'Assumed: {{value}} at sea level',
    kept: 'Kept from {{age}}: {{value}}',
  },
  short: {
    temperatureC: 'Temp.',
    humidityPct: 'Humidity',
    dewPointC: 'Dew pt.',
    pressureHpa: 'Press.',
  },
  mark: {
    assumed: 'assumed',
    kept: 'at {{time}}',
    station: 'station',
    meter: 'sensor',
  },
  assumed: {
    humidityPct: 'humidity assumed',
    pressureHpa: 'pressure assumed',
    both: 'humidity and pressure assumed',
  },
  kept: {
    humidityPct: 'humidity kept from {{time}}',
    pressureHpa: 'pressure kept from {{time}}',
  },
  place: {
    altitudeOf: 'Altitude of {{name}}',
    recorded: 'This air was recorded at {{recorded}}, but its track is {{place}}.',
  },
  where: {
    title: 'Where are you?',
    known:
      '{{name}} is at {{elevation}}, and your place is set to {{place}}. The wrong altitude gives the wrong jet.',
    unknown:
      'The app does not know how high {{name}} is. Your place is set to {{place}}: confirm it, or change the place.',
    sheet: 'These altitudes are far apart, and the wrong one gives the wrong jet. Choose yours.',
    first: 'First choose your altitude.',
    nearStation: 'Near {{name}}, {{elevation}}',
    atPlace: '{{place}} is right',
  },
  blocked: {
    missing: {
      temperatureC: 'Enter the temperature.',
      humidityPct: 'Enter the humidity, or assume it.',
      dewPointC: 'Enter the dew point, or assume it.',
      pressureHpa: 'Enter the pressure, or assume it.',
      altitudeM: 'Enter the altitude.',
      relativeAirDensityPct: 'Enter the relative air density.',
      densityAltitudeM: 'Enter the density altitude.',
    },
    field: '{{label}}: {{reason}}',
    dewPointAboveTemperature: 'The dew point cannot be above the temperature.',
    pressureKindMissing: 'Is the pressure from a weather app, or from a meter here?',
    stationElsewhere: 'The report may be from another altitude. Say where you are.',
    pressureDoubt: {
      local: '{{pressure}} looks like a meter here, not a weather app. Say which it is.',
      seaLevel: '{{pressure}} looks like a weather app, not a meter here. Say which it is.',
      impossible: '{{pressure}} cannot be right at this altitude. Check both.',
    },
  },
  real: {
    title: 'Get today’s reports',
    text: 'NOAA keeps the latest report of over 4000 airports in one small file.',
    download: '1. Download it in your browser',
    pick: '2. Pick the downloaded file',
    names: 'For names, download and pick this file too',
  },
} as const;
