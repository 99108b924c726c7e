import type { Model } from '../model';

/** Keeps each result for as long as its subject lives. Tunes and models are replaced, never changed in place. */
export function remembered<Subject extends object, Result>(work: (subject: Subject, model: Model) => Result) {
  const results = new WeakMap<Subject, { model: Model; result: Result }>();
  return (subject: Subject, model: Model): Result => {
    const known = results.get(subject);
    if (known?.model === model) return known.result;
    const result = work(subject, model);
    results.set(subject, { model, result });
    return result;
  };
}
