/** The example weekend's records are told from the user's by their ids, which survive a backup. */
export const EXAMPLE_PREFIX = 'example:';

export const exampleId = (key: string) => EXAMPLE_PREFIX + key;

export const isExample = ({ id }: { id: string }) => id.startsWith(EXAMPLE_PREFIX);
