import type { Topic } from '../topic';

export const weather: Topic = {
  title: 'Today’s air',
  sections: [
    {
      heading: 'What to enter',
      text: 'The temperature, read in the shade, and the altitude are enough: on real reports they give the jet within one number 99 times in 100. A track knows its altitude, so there it is one number. Cold air is denser and needs a bigger jet.',
    },
    {
      heading: 'Humidity and pressure',
      text: 'Type them if you have them. Left blank, they are kept from today’s last reading at this place, or else assumed: 50%, and {{pressureHpa 1013}} at sea level. Assumed air is marked wherever it goes, and the jet is rounded more cautiously. In a setup, tap “Assume what I left blank”.',
    },
    {
      heading: 'From a pit meter',
      text: 'Under “Other ways” you can give the dew point instead of humidity, or just the relative air density or density altitude. Meters differ in how they work these out, so use the same meter for your known-good setup and for today.',
    },
    {
      heading: 'What the figures mean',
      text: 'Air density is the weight of the moist air, and is what the jetting follows. Relative air density compares it with {{airDensity 1.225}}. Density altitude is the height at which the standard atmosphere is as dense, humidity included. Dry-air density leaves the water vapour out.',
    },
    {
      heading: 'Typing',
      text: 'A comma or a point both work, and the ± key gives a minus. If a number looks like another unit, such as 29.92 for inHg, a button offers to convert it. Nothing is converted until you tap it.',
    },
  ],
};

export const pressureKinds: Topic = {
  title: 'Local or sea-level pressure',
  sections: [
    {
      heading: 'Two kinds',
      text: 'Local pressure is what the engine breathes: a barometer or pit meter at the track shows it, often as “station” or “absolute” pressure. Forecasts, phone apps and airport reports give sea-level pressure (QNH), which is near {{pressureHpa 1013}} at any height.',
    },
    {
      heading: 'Why it matters',
      text: 'At {{altitudeM 1600}} a forecast of {{pressureHpa 1011}} is about {{pressureHpa 833}} at the track. A forecast entered as local runs very rich. A barometer reading entered as sea level is reduced twice, and runs lean.',
    },
    {
      heading: 'What the app does',
      text: 'Above {{altitudeM 50}} it asks whether the pressure is from a weather app or from a meter here, and the track remembers your answer. A home weather station or a watch that shows about {{pressureHpa 1013}} on a hill counts as an app. If the number looks like the other kind, you are asked again. If in doubt, leave the pressure blank.',
    },
  ],
};

export const stations: Topic = {
  title: 'Weather stations',
  sections: [
    {
      heading: 'Where the reports come from',
      text: 'The app calls no weather service, and your position stays on the device. It searches a snapshot of airport reports that came with the app, and any that you import. The snapshot is as old as the app, or is a made-up sample that says so.',
    },
    {
      heading: 'Getting current reports',
      text: 'While you have signal, open “Nearest station” and follow its two steps: your browser downloads metars.cache.csv.gz from NOAA’s Aviation Weather Center, and you pick that file. It holds the last 90 minutes of reports worldwide. The newest report of each station is kept.',
    },
    {
      heading: 'When not to trust a station',
      text: 'A report older than 3 hours or from more than {{distanceKm 50}} away can be used on purpose, and the setup stays marked. A thermometer at the track beats any station.',
    },
    {
      heading: 'Altitude',
      text: 'The station’s pressure is carried to your track’s altitude. With no track, the app offers the phone’s, which you can correct: {{altitudeM 100}} is about 1% of air density. If the station or the phone is over {{altitudeM 200}} above or below your place, you are asked where you are.',
    },
  ],
};

export const metar: Topic = {
  title: 'Pasting a METAR',
  sections: [
    {
      heading: 'What it is',
      text: 'An airport’s weather report, one line that is renewed every hour or half hour. Search the web for “METAR” and your nearest airport, or have someone with signal text it to you.',
    },
    {
      heading: 'What is read',
      text: 'In “LIPO 221450Z 15004KT 9999 29/13 Q1013”, 221450Z is the 22nd at 14:50 UTC, 29/13 is the temperature and dew point in °C, and Q1013 is the sea-level pressure. M means minus, and A2992 is 29.92 inHg.',
    },
    {
      heading: 'What you add',
      text: 'The altitude of your track, not of the airport, and anything that the report lacks. Paste one report at a time.',
    },
  ],
};
