/** The bookkeeping of a setup that comes from outside. */
export const manualSetup = (id: string, createdAt: string) =>
  ({ id, hidden: false, advised: null, parentId: null, createdAt }) as const;
