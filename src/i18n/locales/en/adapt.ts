export const adapt = {
  title: 'Adapt to now',
  quickTitle: 'A starting jet',
  awaitingAir: 'The jet appears here. The temperature and the altitude are enough.',
  fuelAndName: 'Fuel and name',
  firstRun: {
    title: 'Next: fit the {{jet}} and try it',
    text: 'Afterwards, say on Today whether it ran lean, right or rich. The app learns your engine from that.',
    fitted: { kart: 'It is in: add my kart', bike: 'It is in: add my bike' },
    added: '{{name}} added. After a run, say here how it went.',
  },
  noAir: 'No air yet',
} as const;
