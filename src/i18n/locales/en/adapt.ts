export const adapt = {
  title: 'Adapt to now',
  quickTitle: 'A starting jet',
  awaitingAir: 'Enter today’s air, and the jet appears here.',
  fuelAndName: 'Fuel and name',
} as const;
