/** The example weekend's records are told from the user's by their ids, which survive a backup. */
export const EXAMPLE_PREFIX = 'example:';

export const exampleId = (key: string) => EXAMPLE_PREFIX + key;

export const isExample = ({ id }: { id: string }) => id.startsWith(EXAMPLE_PREFIX);

/** The user's own engines take no advice, warning or starting value from a made-up setup. */
export const unlessExample = <Item extends { id: string }>(record: Item | null) =>
  record && isExample(record) ? null : record;
