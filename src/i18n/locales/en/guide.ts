export const guide = {
  group: {
    start: 'Start here',
    setups: 'Setups',
    air: 'The air',
    raceDay: 'Race day',
    app: 'The app and your data',
  },
  noTopic: 'There is no such topic. Help, on the home screen, lists them all.',
  symptoms: 'Symptom guide',
  symptomsDetail: 'From how it runs to what to change',
  where: 'Where does it misbehave?',
  how: 'What does it do?',
  place: { low: 'Out of slow corners', mid: 'At part throttle', high: 'Down the straight' },
  symptom: {
    low: {
      lean: 'Bogs with a hollow note, or the revs stay high when you lift',
      rich: 'Hangs or splutters, and a blip clears it',
    },
    mid: {
      lean: 'Surges, pings or goes flat',
      rich: 'Burbles and smokes, slow to clear',
    },
    high: {
      lean: 'Pops, rattles or fades, and runs hot',
      rich: 'Four-strokes and will not rev out',
    },
  },
  cause: {
    low: { lean: 'Low circuit: probably lean', rich: 'Low circuit: probably rich' },
    mid: { lean: 'Needle circuit: probably lean', rich: 'Needle circuit: probably rich' },
    high: { lean: 'Main jet: probably lean', rich: 'Main jet: probably rich' },
  },
  cure: {
    low: {
      lean: 'Turn the air screw in. If that is not enough, fit a larger idle jet. Leave the main jet.',
      rich: 'Turn the air screw out. If that is not enough, fit a smaller idle jet. Leave the main jet.',
    },
    mid: {
      lean: 'Move the clip down a groove to lift the needle. From the last groove, fit a richer needle. Lean here can seize the engine too.',
      rich: 'Move the clip up a groove to drop the needle. From the top groove, fit a leaner needle.',
    },
    high: {
      lean: 'Stop before it seizes. Fit a larger main jet, and read the plug before running again.',
      rich: 'Fit the next smaller main jet, one step at a time, and read the plug after each.',
    },
  },
  notJetting: 'Causes that are not jetting',
  otherCauses: {
    low: {
      lean: 'An air leak at the intake or a crank seal, a blocked idle jet, or chipped reeds.',
      rich: 'A sticking or badly set power valve. Technique: opening the throttle too fast at low revs, or resting on it under braking. A leaking float valve.',
    },
    mid: {
      lean: 'An air leak, a low fuel level in the bowl, or a power valve that opens too early.',
      rich: 'A worn needle or atomizer, a high fuel level, or a power valve that opens late.',
    },
    high: {
      lean: 'Fuel starvation from the pump, filter or tank vent. An air leak, a loose airbox, or poor cooling.',
      rich: 'A dirty or wet air filter, a fouled plug, a weak battery, a cold engine, or a power valve stuck shut.',
    },
  },
  quietEvo:
    'A lean Evo may not pop. It may only lose top revs or run hot, so read the plug before going leaner.',
  everyJet:
    'A stumble that is the same on every jet is not jetting. Check the ignition, the power valve and the fuel supply.',
  which: 'Which one is it?',
  tryOn: 'Try first on {{name}}',
  unknownParts: 'A step starts from what is in the carburetor, and that is not known.',
  noStep: 'This part has no further step that way, or your box has no jet near enough.',
  judgedIn: 'Checked in today’s air: {{air}}.',
  judgedWithoutAir: 'Not checked in today’s air. Enter the temperature on Today first.',
  logLean: 'First, log the {{jet}} as lean',
  noted: '{{name}}: {{change}} noted',
} as const;
