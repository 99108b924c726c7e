export const notSure = {
  title: 'Not sure?',
  question: {
    straight: 'Flat out down the straight, what did it do?',
    corners: 'And out of slow corners?',
    plug: 'What colour is the spark plug’s tip?',
    otherJets: 'Does it do that on both larger and smaller jets?',
    heat: 'A lean Evo may not pop. How was it late in the run?',
  },
  reply: {
    clean: 'Pulled cleanly to the end',
    pops: 'Popped or rattled',
    fades: 'Went flat, or ran hot',
    burbles: 'Burbled, and would not rev out',
    stumbles: 'Stumbled; hard to say how',
    picksUp: 'Picked up cleanly',
    bogs: 'Died away with a hollow note',
    hangs: 'Hung or spluttered until a blip cleared it',
    white: 'White or pale grey',
    brown: 'Brown',
    black: 'Black or wet',
    unread: 'I have not looked',
    same: 'Yes, the same on every jet',
    differs: 'No, the jet changes it',
    untried: 'I have not tried both',
    steady: 'As strong as at the start',
    suffers: 'Fewer top revs, or hotter than usual',
    unnoticed: 'I cannot tell',
  },
  outcome: {
    lean: 'Treat it as lean',
    right: 'It ran right',
    rich: 'It ran rich',
    notJetting: 'This is not jetting',
  },
  finding: {
    whitePlug:
      'A white plug outweighs every other sign. Fit a larger jet before running again. If it stays white, look for an air leak.',
    pops: 'An engine that pops or rattles flat out can seize. Fit a larger jet before running again. If no jet cures it, check the fuel supply and look for an air leak.',
    fades:
      'Fading or heat can be a lean engine’s only warning. Fit a larger jet before running again, and check the cooling and the fuel supply.',
    bogs: 'A hollow note means too little fuel, so richer is the safe way. Also turn the air screw in by half a turn, and look for an air leak.',
    stumbles:
      'A stumble can be lean or rich, and only lean breaks engines. Try a larger jet first. If it gets worse, it was rich.',
    quietEvo:
      'It may well be right, but an Evo can sound clean when lean, so this is the safe guess. A look at the plug would settle it.',
    burbles:
      'Burbling flat out means too much fuel. It costs speed, not the engine. Go down one jet at a time, and read the plug after each.',
    blackPlug:
      'The plug is black and nothing points to lean. A slow lap back darkens it too, so go down only one jet at a time.',
    clean: 'It pulled cleanly everywhere, and nothing points to lean or rich.',
    everyJet:
      'A stumble on every jet has another cause. Check the plug and its cap, the battery and wiring, the power valve, and the fuel pump and filter. Rule out an air leak before running again.',
    lowCircuit:
      'Leave the main jet. Open the throttle more gently, keep off it under braking, and check the power valve. Then try the air screw half a turn further out.',
  },
  use: 'Choose “{{verdict}}”',
  noVerdict: 'Close without a verdict',
} as const;
