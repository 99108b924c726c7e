export const drawings = {
  open: 'Drawing: {{subject}}',
  stamp: {
    title: 'Which carburetor is it?',
    picture: 'The carburetor from the side, with the marking on its body enlarged',
    model: {
      name: 'The model',
      text: 'Find “VHSB\u00a034” on the side of the body.',
    },
    letters: {
      name: 'Two letters, stamped nearby',
      text: 'XS is the Evo carburetor. QD or QS is the older one, which takes much larger jets.',
    },
    note: 'The letters are small: wipe the body and look on both sides. Go by them, not by the engine’s age, since carburetors get swapped.',
  },
  parts: {
    title: 'The parts, and where they act',
    picture: 'The carburetor cut open, with six parts numbered',
    throttle: '{{from}}–{{to}}% throttle',
    mainJet: 'Behind the big nut under the bowl, with its size stamped on it. Larger is richer.',
    needle: 'Hangs in the slide by its clip. Its name, such as K57, is near the top.',
    atomizer: 'The tube that the needle runs in. In one series, a higher number is richer.',
    idleJet: 'Inside the bowl, beside the main jet. Larger is richer.',
    airScrewTurns: 'Lets air into the idle circuit. Screwed in is richer.',
    floatWeight: 'The floats set the fuel level, and their weight is marked on them. Heavier is richer.',
    note: 'Air flows from the airbox, on the left, to the engine. Each bar shows where the part counts most, from closed to full throttle.',
  },
  clip: {
    title: 'The needle’s grooves',
    picture: 'The needle’s five grooves, numbered from the top, with the clip in the third',
    top: {
      name: 'Top groove: leanest',
      text: 'The needle hangs low and lets less fuel by.',
    },
    middle: {
      name: 'The clip, here in groove 3',
      text: 'Count from the blunt end to the groove that holds it.',
    },
    bottom: {
      name: 'Bottom groove: richest',
      text: 'The needle is lifted and lets more fuel by.',
    },
    note: 'The needle is in the slide, under the carburetor’s cap. Some needles have only four grooves.',
  },
  airScrew: {
    title: 'Counting air-screw turns',
    picture: 'The carburetor from the side, with its two screws numbered',
    turnsPicture: 'The screw’s slot when closed, half a turn out and one turn out',
    screw: {
      name: 'The air screw',
      text: 'The small one, toward the airbox.',
    },
    idleSpeed: {
      name: 'Not this one',
      text: 'The large one sets the idle speed.',
    },
    close: {
      name: 'Close it gently',
      text: 'With the engine off, turn clockwise until it just stops. That is 0. Force ruins its tip.',
    },
    count: {
      name: 'Count the turns out',
      text: 'Watch one end of the slot. The slot looks the same after only half a turn.',
    },
    note: 'To find how it is set now, count the turns as you close it, then open it by as many.',
  },
  plug: {
    title: 'Plug colours',
    lean: 'White or pale grey, perhaps with specks. Fit a larger jet before running again.',
    right: 'Light to dark brown, and dry.',
    rich: 'Black, and sooty or wet.',
    note: 'Look at the ceramic cone, straight after a run at full throttle. A slow lap back darkens it and can hide a lean engine. The plug is hot.',
  },
} as const;
