export const NUMBER_FIELDS = [
  'mainJet',
  'clip',
  'idleJet',
  'airScrewTurns',
  'floatWeight',
  'fuelDensity',
  'oilPercent',
  'temperatureC',
  'humidityPct',
  'dewPointC',
  'pressureHpa',
  'altitudeM',
  'airDensity',
  'relativeAirDensityPct',
  'densityAltitudeM',
  'lengthM',
  'lapTimeS',
  'maxSpeedKmh',
  'peakRpm',
  'exhaustTempC',
  'waterTempC',
] as const;
export type NumberField = (typeof NUMBER_FIELDS)[number];

/** What a column can hold. `note` takes any number of columns, and `ignore` is only ever the user's choice. */
export const FIELDS = [
  'date',
  'time',
  'name',
  'kart',
  'track',
  'engine',
  'evo',
  'restrictor',
  'needle',
  'atomizer',
  ...NUMBER_FIELDS,
  'pressureKind',
  'verdict',
  'wet',
  'plugColour',
  'note',
  'record',
  'ignore',
] as const;
export type Field = (typeof FIELDS)[number];

export const isNumberField = (field: Field): field is NumberField =>
  NUMBER_FIELDS.some((candidate) => candidate === field);

/**
 * Column names in English, Spanish, Italian, German, French and Portuguese (model-translated).
 * The first is the one that an export writes. A name matches whole: "Track temp" is neither the track nor the air.
 */
export const COLUMN_NAMES: Record<Exclude<Field, 'ignore'>, string> = {
  date: 'Date, day, date time, date and time, timestamp, session date, race date, fecha, día, fecha y hora, data, giorno, data e ora, Datum, Tag, jour, date et heure, data e hora',
  time: 'Time, time of day, start time, hora, ora, orario, Uhrzeit, Zeit, heure, horário',
  name: 'Name, setup, setup name, session, heat, title, nombre, sesión, manga, nome, sessione, Bezeichnung, Lauf, nom, séance, manche, sessão, bateria',
  kart: 'Kart, kart name, kart no, kart number, bike, moto, Motorrad, Fahrzeug',
  track:
    'Track, track name, circuit, venue, location, circuito, pista, kartódromo, Strecke, Rennstrecke, Bahn, Kartbahn, piste',
  engine:
    'Engine, engine type, engine model, class, category, motor, clase, categoría, motore, classe, Klasse, moteur, catégorie',
  evo: 'Evo, is evo, carb, carburetor, carburettor, carburador, carburatore, Vergaser, carburateur',
  restrictor: 'Restrictor, restriction, brida, flangia, restrittore, Restriktor, Drossel, bride, restritor',
  needle:
    'Needle, jet needle, needle type, aguja, spillo, spillo conico, ago, Nadel, Düsennadel, aiguille, agulha',
  atomizer:
    'Atomizer, atomiser, diffuser, needle jet, emulsion tube, difusor, chimenea, atomizador, pulverizador, polverizzatore, Mischrohr, Nadeldüse, Zerstäuber, puits, puits d’aiguille, diffuseur',
  mainJet:
    'Main jet, main, jet, MJ, jet size, main jet size, high jet, chiclé, chicler, chiclé de alta, chicler de alta, chiclé principal, alta, surtidor principal, getto, getto del massimo, getto max, getto principale, Hauptdüse, HD, Düse, gicleur, gicleur principal, giclê, giclê principal, giclê de alta, gigleur',
  clip: 'Clip, clip position, clip pos, needle clip, needle position, needle pos, notch, groove, posición del clip, posición de la aguja, ranura, tacca, tacca spillo, posizione spillo, Nadelposition, Nadelstellung, Kerbe, cran, cran d’aiguille, position de l’aiguille, circlip, posição da agulha, trava, posição da trava',
  idleJet:
    'Idle jet, pilot, pilot jet, slow jet, low jet, chiclé de baja, chicler de baja, chiclé de ralentí, baja, getto del minimo, getto min, Leerlaufdüse, LLD, Nebendüse, gicleur de ralenti, giclê de baixa, giclê de marcha lenta, giclê de ralenti',
  airScrewTurns:
    'Air screw, air screw out, tornillo de aire, vite aria, Luftschraube, Luftregulierschraube, vis d’air, parafuso de ar',
  floatWeight:
    'Float weight, float, floats, flotador, flotadores, peso del flotador, galleggiante, galleggianti, peso galleggiante, Schwimmer, Schwimmergewicht, flotteur, flotteurs, poids du flotteur, boia, peso da boia',
  fuelDensity:
    'Fuel density, fuel SG, specific gravity, densidad del combustible, densidad de la gasolina, densità carburante, densità benzina, Kraftstoffdichte, Benzindichte, densité du carburant, densité de l’essence, densidade do combustível',
  oilPercent:
    'Oil, oil mix, oil ratio, mix ratio, premix, fuel oil ratio, aceite, olio, Öl, Ölanteil, Mischungsverhältnis, huile, óleo',
  temperatureC:
    'Temperature, temp, T, air temp, air temperature, ambient, ambient temp, ambient temperature, temperatura, temperatura del aire, temp aire, temperatura ambiente, temperatura aria, temp aria, Temperatur, Lufttemperatur, Lufttemp, Außentemperatur, température de l’air, temp air, temperatura do ar, temp ar',
  humidityPct:
    'Humidity, hum, humid, RH, relative humidity, rel humidity, rel hum, humedad, humedad relativa, HR, umidità, umidità relativa, UR, Luftfeuchte, Luftfeuchtigkeit, Feuchte, Feuchtigkeit, rel Luftfeuchte, relative Luftfeuchtigkeit, rF, humidité, humidité relative, hygrométrie, umidade, humidade, umidade relativa, humidade relativa',
  dewPointC:
    'Dew point, dew pt, dew, punto de rocío, punto di rugiada, Taupunkt, point de rosée, ponto de orvalho',
  pressureHpa:
    'Pressure, press, baro, barometer, barometric pressure, baro pressure, air pressure, atmospheric pressure, presión, presión atmosférica, barómetro, pressione, pressione atmosferica, Luftdruck, Druck, pression, pression atmosphérique, baromètre, pressão, pressão atmosférica',
  altitudeM:
    'Altitude, alt, elevation, elev, track altitude, track elevation, altitud, altura, altitudine, quota, Höhe, Seehöhe, Meereshöhe, Höhe ü NN',
  airDensity:
    'Air density, densidad del aire, densità dell’aria, Luftdichte, densité de l’air, densidade do ar',
  relativeAirDensityPct:
    'Relative air density, RAD, rel air density, densidad relativa, densidad relativa del aire, densità relativa, densità relativa dell’aria, relative Luftdichte, densité relative, densité relative de l’air, densidade relativa, densidade relativa do ar',
  densityAltitudeM:
    'Density altitude, density alt, DA, altitud de densidad, altitudine di densità, Dichtehöhe, altitude-densité, altitude de densidade',
  lengthM:
    'Track length, length, lap length, longitud, lunghezza, Länge, Streckenlänge, longueur, comprimento, extensão',
  lapTimeS:
    'Lap time, best lap, best lap time, best time, fastest lap, mejor vuelta, tiempo de vuelta, tiempo por vuelta, miglior giro, giro veloce, tempo sul giro, Rundenzeit, Bestzeit, beste Runde, meilleur tour, temps au tour, chrono, melhor volta, tempo de volta',
  maxSpeedKmh:
    'Top speed, max speed, maximum speed, speed, vmax, velocidad máxima, velocità massima, Höchstgeschwindigkeit, vitesse max, vitesse maximale, vitesse de pointe, velocidade máxima',
  peakRpm:
    'Peak rpm, rpm, max rpm, rpm max, revs, revoluciones, giri max, giri massimi, Drehzahl, Höchstdrehzahl, max Drehzahl, régime, régime max, rotação máxima',
  exhaustTempC:
    'Exhaust temperature, exhaust temp, EGT, max EGT, temperatura de escape, temp escape, temperatura scarico, temp scarico, Abgastemperatur, température d’échappement, temp échappement',
  waterTempC:
    'Water temperature, water temp, water, coolant temp, temperatura del agua, temp agua, temperatura acqua, temp acqua, Wassertemperatur, Wassertemp, température d’eau, temp eau',
  pressureKind:
    'Pressure kind, pressure type, tipo de presión, tipo di pressione, Druckart, type de pression, tipo de pressão',
  verdict:
    'Verdict, mixture, lean rich, rich lean, veredicto, mezcla, carburación, verdetto, giudizio, carburazione, Urteil, Befund, Gemisch, mélange, carburation, veredito, mistura, carburação',
  wet: 'Wet, rain, wet dry, dry wet, conditions, track condition, track conditions, mojado, lluvia, bagnato, pioggia, nass, Regen, mouillé, pluie, molhado, chuva',
  plugColour:
    'Plug colour, plug color, plug, plug reading, bujía, color de la bujía, candela, colore candela, Kerzenbild, Kerzenfarbe, Kerze, bougie, couleur de la bougie, vela, cor da vela',
  note: 'Notes, note, comment, comments, remarks, nota, notas, comentarios, observaciones, commenti, Notiz, Notizen, Bemerkung, Bemerkungen, Kommentar, remarques, commentaire, commentaires, observações',
  record: 'Carb Tuner record',
};
