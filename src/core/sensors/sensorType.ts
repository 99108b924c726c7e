/** What a sensor measures. Its pressure is the local one. A figure that it lacks is null. */
export type SensorAir = {
  temperatureC: number | null;
  humidityPct: number | null;
  pressureHpa: number | null;
};

/** Null if the bytes are not in the format. A decoder does not judge the values. */
export type Decoder = (payload: Uint8Array) => Partial<SensorAir> | null;

/** All that the drivers know of a kind of sensor. UUIDs are whole and in lower case. */
export type SensorType = {
  /** Stored with the chosen sensor. */
  id: string;
  /** For a sensor that gives no name of its own. */
  name: string;
  /** Set if it puts its air in its advertisements' manufacturer data. It is then known by that, not by its service. */
  broadcast?: { companyId: number; decode: Decoder };
  service: string;
  characteristics: Record<string, Decoder>;
};

/** Spells out a 16-bit Bluetooth SIG number, such as `181A`. A whole UUID only loses its capitals. */
export const wholeUuid = (uuid: string) =>
  (uuid.length === 4 ? `0000${uuid}-0000-1000-8000-00805f9b34fb` : uuid).toLowerCase();

export const viewOf = ({ buffer, byteOffset, byteLength }: Uint8Array) =>
  new DataView(buffer, byteOffset, byteLength);
