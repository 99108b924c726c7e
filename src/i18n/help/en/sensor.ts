import type { Topic } from '../topic';

export const sensor: Topic = {
  title: 'Air sensor',
  sections: [
    {
      heading: 'Choosing one',
      text: 'Choose your sensor once, in the Garage or under Other ways on Today. The app then listens to that one alone, and only while it is in front. A browser may need a tap on Connect at each visit.',
    },
    {
      heading: 'Keep it in the shade',
      text: 'A hot sensor gives a lean jet. After a sudden rise the answers keep the earlier temperature until it cools or you confirm. The app cannot tell if it warms slowly or is already hot when first heard.',
    },
    {
      heading: 'The place',
      text: 'A sensor that measures pressure needs no altitude. On a new day, or if the pressure does not fit your track, the app asks where you are. The answers do not wait, but runs have no track until you say. With no place, a sudden fall in pressure counts only once you confirm it.',
    },
    {
      heading: 'Typing over it',
      text: 'A typed temperature takes the sensor’s place for 3 hours, or until you tap Use the sensor. A typed humidity or pressure replaces only that figure. Whatever the sensor lacks is kept from earlier or assumed, and marked.',
    },
  ],
};

export const meterLog: Topic = {
  title: 'Kestrel log',
  sections: [
    {
      heading: 'A day at a time',
      text: 'Choose the day and the track. One reading is kept for every ten minutes, and importing the day again adds nothing. The meter’s clock must be set to the phone’s time.',
    },
    {
      heading: 'Runs and today’s air',
      text: 'A run without air takes the nearest reading within 30 minutes, and the preview names any answer that this moves. A last reading under 3 hours old is offered as today’s air.',
    },
  ],
};
