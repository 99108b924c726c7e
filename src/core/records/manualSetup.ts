/** The bookkeeping of a setup that comes from outside: it vouches for nothing, and is not the reference. */
export const manualSetup = (id: string, at: string) =>
  ({
    id,
    isReference: false,
    hidden: false,
    source: 'manual',
    origin: null,
    parentId: null,
    createdAt: at,
    updatedAt: at,
  }) as const;
