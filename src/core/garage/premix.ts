/** Oil is a share of the petrol, not of the mixture, so 2% is 50:1. */
export const premixOilMl = (petrolL: number, oilPercent: number) => (petrolL * 1000 * oilPercent) / 100;
