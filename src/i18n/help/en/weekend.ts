import type { Topic } from '../topic';

export const logbook: Topic = {
  title: 'Logbook',
  sections: [
    {
      heading: 'Weekends',
      text: 'Runs at one track on days in a row make a weekend. There is nothing to create first. The filter narrows the list to one kart or track.',
    },
    {
      heading: 'Adding a run afterwards',
      text: 'Give the kart, the time and the track. The run takes what was fitted then, the gearing and tyres from before, and the nearest reading at that track within 3 hours.',
    },
    {
      heading: 'A second phone',
      text: 'Open a weekend, tap Share and then Send this weekend. Pass the file on by AirDrop, Quick Share or Bluetooth, which need no signal. On the other phone, Receive a weekend shows what will change before it merges.',
    },
  ],
};

export const weekend: Topic = {
  title: 'A weekend',
  sections: [
    {
      heading: 'The grid',
      text: 'Each line is an outing: the karts that went out within an hour of each other. A run shows its jet, verdict and best lap. Below, the plot sets each kart’s jet against the air.',
    },
    {
      heading: 'Figures for the whole team',
      text: 'Tap an outing’s time and choose a column. The keyboard’s Next key leads from kart to kart, and on to the next column. Gearing and tyres carry over to the runs that you log later.',
    },
    {
      heading: 'Jet tests',
      text: 'A day on which a kart ran more than one jet can be compared. Scatter is the standard deviation of a run’s laps, without those over 7% off its best. A smaller difference may be chance, and a track that gains grip makes any later jet look quicker.',
    },
  ],
};

export const run: Topic = {
  title: 'A run',
  sections: [
    {
      heading: 'What it needs',
      text: 'Only a time and the parts. Verdict, figures and air are optional, and a second tap takes a choice away. Advice learns from a run that has a verdict and real air. Correcting a run changes nothing else.',
    },
    {
      heading: 'Was it lean?',
      text: 'A run is questioned if its exhaust went over the engine’s limit, far above its usual peak, or well below that of a richer jet the same day. The thresholds are judgement. Until you answer, the run makes no advice leaner and clears no lean mark. Look at the plug and piston first.',
    },
    {
      heading: 'In the wet',
      text: 'With Wet switched on, Today shows each kart’s last wet runs, and lets your team set its own offset. It can only be richer, and starts at none.',
    },
  ],
};
