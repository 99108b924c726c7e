import { useStore } from '../store';

/** The same object until the law, the parts or the rules change, so it can key a memo. */
export const useModel = () => useStore(({ model }) => model);

/** For code outside React. */
export const currentModel = () => useStore.getState().model;
