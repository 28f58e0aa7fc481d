export interface Candidate<Value> {
  value: Value;
  score: number;
}

/** Returns the candidate with the highest score. The first one wins a tie. */
export function selectBest<Item extends Candidate<unknown>>(candidates: Item[]): Item | null {
  return candidates.reduce<Item | null>(
    (best, candidate) => (best && best.score >= candidate.score ? best : candidate),
    null,
  );
}

/** Sums the weights of the signals that are present. */
export function scoreSignals<Name extends string>(
  weights: Record<Name, number>,
  signals: Record<Name, boolean>,
): number {
  const names = Object.keys(weights) as Name[];
  return names.reduce((score, name) => score + (signals[name] ? weights[name] : 0), 0);
}
