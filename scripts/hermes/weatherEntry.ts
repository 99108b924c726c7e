import { readWeather, type WeatherInput } from './weatherReaders';

declare const hermesInput: WeatherInput;

console.log(JSON.stringify(readWeather(hermesInput)));
