export const averageSpeedKmh = (lengthM: number, lapTimeS: number) => (lengthM / lapTimeS) * 3.6;
