import type { UnitId } from '../../units/units';
import type { Field } from '../columns/fields';

/**
 * Column names in English, Spanish, Italian, German, French and Portuguese (model-translated).
 * The first is the one that an export writes. A name matches whole: "Track temp" is neither the track nor the air.
 */
export const COLUMN_NAMES: Record<Exclude<Field, 'ignore'>, string> = {
  date: 'Date, day, date time, date and time, timestamp, session date, race date, fecha, día, fecha y hora, data, giorno, data e ora, Datum, Tag, jour, date et heure, data e hora, fecha de la sesión, Datum Uhrzeit, Datum und Uhrzeit, Renntag',
  time: 'Time, time of day, start time, hora, ora, orario, Uhrzeit, Zeit, heure, horário, Startzeit, hora de inicio, hora del día',
  name: 'Name, setup, setup name, session, heat, title, nombre, sesión, manga, nome, sessione, Bezeichnung, Lauf, nom, séance, manche, sessão, bateria, reglaje, assetto, turno, prova, tanda, réglage, roulage, acerto, treino, Sitzung',
  kart: 'Kart, kart name, kart no, kart number, bike, moto, Motorrad, Fahrzeug, nº kart, n kart, Kart Nr, numero kart',
  track:
    'Track, track name, circuit, venue, location, circuito, pista, kartódromo, Strecke, Rennstrecke, Bahn, Kartbahn, piste, autódromo, tracciato, lieu, lugar, Ort, luogo',
  engine:
    'Engine, engine type, engine model, class, category, motor, clase, categoría, motore, classe, Klasse, moteur, catégorie, Kategorie, Motortyp, tipo de motor, tipo motore, type de moteur',
  evo: 'Evo, is evo, carb, carburetor, carburettor, carburador, carburatore, Vergaser, carburateur, carbu, Vergasertyp',
  restrictor:
    'Restrictor, restriction, brida, flangia, restrittore, Restriktor, Drossel, bride, restritor, limitador, limitatore, Blende',
  needle:
    'Needle, jet needle, needle type, aguja, spillo, spillo conico, ago, Nadel, Düsennadel, aiguille, agulha, Nadeltyp, tipo de aguja, tipo spillo',
  atomizer:
    'Atomizer, atomiser, diffuser, needle jet, emulsion tube, difusor, chimenea, atomizador, pulverizador, polverizzatore, Mischrohr, Nadeldüse, Zerstäuber, puits, puits d’aiguille, diffuseur, emulsionatore, emulsor, Düsenstock',
  mainJet:
    'Main jet, main, jet, MJ, jet size, main jet size, high jet, chiclé, chicler, chiclé de alta, chicler de alta, chiclé principal, alta, surtidor principal, getto, getto del massimo, getto max, getto principale, Hauptdüse, HD, Düse, gicleur, gicleur principal, giclê, giclê principal, giclê de alta, gigleur, massimo, cicler, ciclé, esprea, esprea de alta, gicleur de haut, gicleur haut, gicleur de marche, giglê, giglê de alta, gigleur de alta, gicleur de alta, gigleur principal, Hauptd',
  clip: 'Clip, clip position, clip pos, needle clip, needle position, needle pos, notch, groove, posición del clip, posición de la aguja, ranura, tacca, tacca spillo, posizione spillo, Nadelposition, Nadelstellung, Kerbe, cran, cran d’aiguille, position de l’aiguille, circlip, posição da agulha, trava, posição da trava, Clipposition, Clip Stellung, Nadelclip, Raste, posizione tacca, tacca dello spillo, muesca, altura de la aguja, position du clip, hauteur d’aiguille, ranhura, altura da agulha',
  idleJet:
    'Idle jet, pilot, pilot jet, slow jet, low jet, chiclé de baja, chicler de baja, chiclé de ralentí, baja, getto del minimo, getto min, Leerlaufdüse, LLD, Nebendüse, gicleur de ralenti, giclê de baixa, giclê de marcha lenta, giclê de ralenti, minimo, ralenti, Standgasdüse, LD, cicler de baja, esprea de baja, chiclé de mínima, gicleur de bas, baixa, giglê de baixa, gigleur de baixa, gicleur de baixa',
  airScrewTurns:
    'Air screw, air screw out, tornillo de aire, vite aria, Luftschraube, Luftregulierschraube, vis d’air, parafuso de ar, LLS, Leerlaufluftschraube',
  floatWeight:
    'Float weight, float, floats, flotador, flotadores, peso del flotador, galleggiante, galleggianti, peso galleggiante, Schwimmer, Schwimmergewicht, flotteur, flotteurs, poids du flotteur, boia, peso da boia, peso galleggianti, poids des flotteurs, boias, flutuador, peso de los flotadores',
  fuelDensity:
    'Fuel density, fuel SG, specific gravity, densidad del combustible, densidad de la gasolina, densità carburante, densità benzina, Kraftstoffdichte, Benzindichte, densité du carburant, densité de l’essence, densidade do combustível, Spritdichte, Dichte Kraftstoff, Dichte Benzin, peso specifico, peso specifico benzina, peso específico, densidade da gasolina',
  oilPercent:
    'Oil, oil mix, oil ratio, mix ratio, premix, fuel oil ratio, aceite, olio, Öl, Ölanteil, Mischungsverhältnis, huile, óleo, mix, Mischung, miscela, olio miscela, percentuale olio, porcentaje de aceite, pourcentage d’huile, taux d’huile, porcentagem de óleo, percentagem de óleo',
  temperatureC:
    'Temperature, temp, T, air temp, air temperature, ambient, ambient temp, ambient temperature, temperatura, temperatura del aire, temp aire, temperatura ambiente, temperatura aria, temp aria, Temperatur, Lufttemperatur, Lufttemp, Außentemperatur, température de l’air, temp air, temperatura do ar, temp ar, T air, T aire, T aria, T ambiente, temp ambiente, temp amb, temp ext, température extérieure, température ambiante, temperatura exterior, temperatura esterna, Außentemp, Umgebungstemperatur, Temp Luft',
  humidityPct:
    'Humidity, hum, humid, RH, relative humidity, rel humidity, rel hum, humedad, humedad relativa, HR, umidità, umidità relativa, UR, Luftfeuchte, Luftfeuchtigkeit, Feuchte, Feuchtigkeit, rel Luftfeuchte, relative Luftfeuchtigkeit, rF, humidité, humidité relative, hygrométrie, umidade, humidade, umidade relativa, humidade relativa, umid, hygro, LF, rel Feuchte, rel Luftfeuchtigkeit, relative Feuchte, relative Luftfeuchte, umidade do ar, humidade do ar, taux d’humidité',
  dewPointC:
    'Dew point, dew pt, dew, punto de rocío, punto di rugiada, Taupunkt, point de rosée, ponto de orvalho',
  pressureHpa:
    'Pressure, press, baro, barometer, barometric pressure, baro pressure, air pressure, atmospheric pressure, presión, presión atmosférica, barómetro, pressione, pressione atmosferica, Luftdruck, Druck, pression, pression atmosphérique, baromètre, pressão, pressão atmosférica, pres, pres atm, press atm, presión atm, presión barométrica, presión del aire, pressione atm, pressione barometrica, pressione aria, pression atm, pression atmo, pression barométrique, pression de l’air, pressão atm, pressão barométrica, pressão do ar',
  altitudeM:
    'Altitude, alt, elevation, elev, track altitude, track elevation, altitud, altura, altitudine, quota, Höhe, Seehöhe, Meereshöhe, Höhe ü NN, Höhenlage, Streckenhöhe, Höhe ü M, altitud de la pista, altitudine pista, altitude du circuit, altitude da pista',
  airDensity:
    'Air density, densidad del aire, densità dell’aria, Luftdichte, densité de l’air, densidade do ar',
  relativeAirDensityPct:
    'Relative air density, RAD, rel air density, densidad relativa, densidad relativa del aire, densità relativa, densità relativa dell’aria, relative Luftdichte, densité relative, densité relative de l’air, densidade relativa, densidade relativa do ar',
  densityAltitudeM:
    'Density altitude, density alt, DA, altitud de densidad, altitudine di densità, Dichtehöhe, altitude-densité, altitude de densidade',
  lengthM:
    'Track length, length, lap length, longitud, lunghezza, Länge, Streckenlänge, longueur, comprimento, extensão, longitud de la pista, longitud del circuito, lunghezza pista, longueur du circuit, extensão da pista, comprimento da pista',
  lapTimeS:
    'Lap time, best lap, best lap time, best time, fastest lap, mejor vuelta, tiempo de vuelta, tiempo por vuelta, miglior giro, giro veloce, tempo sul giro, Rundenzeit, Bestzeit, beste Runde, meilleur tour, temps au tour, chrono, melhor volta, tempo de volta, schnellste Runde, beste Rundenzeit, mejor tiempo, vuelta rápida, miglior tempo, tempo giro, meilleur temps, melhor tempo, tempo, tiempo, temps, best',
  maxSpeedKmh:
    'Top speed, max speed, maximum speed, speed, vmax, velocidad máxima, velocità massima, Höchstgeschwindigkeit, vitesse max, vitesse maximale, vitesse de pointe, velocidade máxima, velocidad punta, vel max, velocità max, vitesse maxi',
  peakRpm:
    'Peak rpm, rpm, max rpm, rpm max, revs, revoluciones, giri max, giri massimi, Drehzahl, Höchstdrehzahl, max Drehzahl, régime, régime max, rotação máxima, régime maxi, giri motore, rpm máximas, revoluciones máximas, régimen máximo, rotação',
  exhaustTempC:
    'Exhaust temperature, exhaust temp, EGT, max EGT, temperatura de escape, temp escape, temperatura scarico, temp scarico, Abgastemperatur, température d’échappement, temp échappement, temperatura gas di scarico, temperatura do escape, Abgastemp, Auspufftemperatur',
  waterTempC:
    'Water temperature, water temp, water, coolant temp, temperatura del agua, temp agua, temperatura acqua, temp acqua, Wassertemperatur, Wassertemp, température d’eau, temp eau, Wasser, Kühlwasser, Kühlwassertemperatur, agua, acqua, eau',
  pressureKind:
    'Pressure kind, pressure type, tipo de presión, tipo di pressione, Druckart, type de pression, tipo de pressão, kind of pressure, Art des Luftdrucks',
  verdict:
    'Verdict, jetting, mixture, lean rich, rich lean, veredicto, mezcla, carburación, verdetto, giudizio, carburazione, Urteil, Befund, Gemisch, mélange, carburation, veredito, mistura, carburação, avaliação, valoración, Bewertung, Bedüsung, Abstimmung',
  wet: 'Wet, rain, wet dry, dry wet, conditions, track condition, track conditions, mojado, lluvia, bagnato, pioggia, nass, Regen, mouillé, pluie, molhado, chuva, wet or dry, condiciones, estado de la pista, mojado o seco, seco o mojado, condizioni, condizioni pista, bagnato o asciutto, Bedingungen, Streckenzustand, nass oder trocken, état de la piste, mouillé ou sec, condições, molhado ou seco, weather, sky, surface, clima, meteo, cielo, Wetter, Witterung, ciel, céu, condition, weather conditions',
  plugColour:
    'Plug colour, plug color, plug, plug reading, bujía, color de la bujía, candela, colore candela, Kerzenbild, Kerzenfarbe, Kerze, bougie, couleur de la bougie, vela, cor da vela',
  note: 'Notes, note, comment, comments, remarks, nota, notas, comentarios, observaciones, commenti, Notiz, Notizen, Bemerkung, Bemerkungen, Kommentar, remarques, commentaire, commentaires, observações, annotazioni, osservazioni, Anmerkung, Anmerkungen, observations, obs, comentário',
  engineName:
    'Engine name, engine no, engine number, seal, seal number, seal no, nombre del motor, número de motor, precinto, nome motore, numero motore, sigillo, Motorname, Motornummer, Plombe, nom du moteur, numéro de moteur, scellé, nome do motor, lacre',
  fuel: 'Fuel name, fuel, fuel type, combustible, carburante, Kraftstoff, Sprit, carburant, combustível',
  ethanolPercent: 'Ethanol, etanol, etanolo, Ethanolanteil',
  outing:
    'Outing, session type, tipo de sesión, tipo di sessione, Art des Laufs, type de séance, tipo de sessão',
  durationS:
    'Running time, run time, duration, minutes, tiempo en marcha, duración, minutos, tempo di marcia, durata, minuti, Laufzeit, Fahrzeit, Dauer, Minuten, temps de roulage, durée, tempo de funcionamento, duração',
  gearing:
    'Gearing, gear, gears, gear ratio, sprocket, sprockets, desarrollo, relación, rapporto, rapporti, Übersetzung, rapport, démultiplication, relação',
  tyres: 'Tyres, tyre, tires, tire, neumáticos, gomas, gomme, pneumatici, Reifen, pneus',
  record: 'Carb Tuner record',
};

/** Teams that do not name their karts know them by the driver. */
export const DRIVER = 'rider, piloto, pilota, Fahrer, pilote';

/**
 * What else a column may hold under a heading of each field, where its values say so. "Tempo" is a lap time, a
 * time of day or the weather; "Mixture" a verdict or the share of oil. `note` stands for any unknown heading.
 */
export const MAY_ALSO_HOLD: Partial<Record<Field, Field[]>> = {
  time: ['date', 'lapTimeS'],
  lapTimeS: ['time', 'wet'],
  verdict: ['oilPercent', 'mainJet'],
  oilPercent: ['verdict'],
  evo: ['verdict'],
  track: ['wet'],
  fuel: ['note'],
  note: ['wet', 'verdict'],
};

/** Units as only headers spell them. */
export const HEADER_SPELLINGS: Partial<Record<UnitId, string[]>> = {
  percent: ['pct', 'percent', 'percentage', 'rh'],
  inHg: ['hg', 'inches', 'incheshg'],
  metre: ['meter', 'metri', 'metros', 'mètres', 'masl', 'msnm', 'mslm', 'm ü NN', 'm ü NHN', 'm ü M'],
  ratio: ['ratio', '1', 'x1', '1x'],
  second: ['secs', 'seconds', 'seg', 'sek', 'mss', 'mmss', 'minsec'],
  gram: ['grams'],
  rpm: ['umin', '1min', 'trmin', 'girimin'],
};

/** What may follow a number's name without changing its meaning. "Clip (from bottom)" would, so it is not matched. */
export const NEUTRAL =
  /^(?:turns?(?:out)?|vueltas|giri|umdrehungen|umdr|tours|voltas|size|no|nr|15|fromtop|desdearriba|dallalto|vonoben|depuislehaut|decima|dellorto)$/;
