import { buildModel } from '../catalog/model';
import type { Model } from '../core/model';
import { type Store, useStore } from './store';

let last: (Pick<Store, 'parts' | 'rules'> & { model: Model }) | undefined;

/** The same object until the law, the parts or the rules change, so it can key a memo. */
function modelOf({ preferences: { law }, parts, rules }: Store): Model {
  if (last?.model.law !== law || last.parts !== parts || last.rules !== rules) {
    last = { parts, rules, model: buildModel({ law, parts, rules }) };
  }
  return last.model;
}

export const useModel = () => useStore(modelOf);

/** For code outside React. */
export const currentModel = () => modelOf(useStore.getState());
