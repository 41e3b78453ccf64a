/** Logistic regression in which a text is as risky as its riskiest passage. It is deterministic. */

export interface Example {
  risk: boolean;
  /** How much a mistake on it counts. */
  importance: number;
  passages: Set<string>[];
}

export interface View {
  /** The kinds of feature that it sees. A larger number lets that kind's weights grow more freely. */
  freedom: Record<string, number>;
  /** The log-odds of a passage with no features. */
  prior: number;
}

const STEPS = 70;
const LEARNING_RATE = 0.1;
const DECAY = 0.4;
/** How closely the soft maximum over passages follows the true one. */
const SHARPNESS = 3;
const FEWEST_EXAMPLES = 2;

interface Feature {
  scale: number;
  weight: number;
  gradient: number;
  momentum: number;
  variance: number;
}

/** The features that are seen often enough. Those that lean to one label get more freedom (as in NB-SVM). */
function selectFeatures(examples: Example[], { freedom }: View): Map<string, Feature> {
  const counts = new Map<string, { risky: number; safe: number }>();
  for (const { risk, passages } of examples) {
    for (const name of new Set(passages.flatMap((passage) => [...passage]))) {
      const count = counts.get(name) ?? { risky: 0, safe: 0 };
      count[risk ? 'risky' : 'safe']++;
      counts.set(name, count);
    }
  }
  const features = new Map<string, Feature>();
  for (const [name, { risky, safe }] of counts) {
    const lean = Math.abs(Math.log((risky + 1) / (safe + 1)));
    const scale = (freedom[name.charAt(0)] ?? 0) * Math.sqrt(lean + 0.3);
    if (scale > 0 && risky + safe >= FEWEST_EXAMPLES) {
      features.set(name, { scale, weight: 0, gradient: 0, momentum: 0, variance: 0 });
    }
  }
  return features;
}

function addGradient(passages: Feature[][], { risk, importance }: Example, prior: number): void {
  const odds = passages.map((passage) =>
    Math.exp(SHARPNESS * passage.reduce((sum, { weight, scale }) => sum + weight * scale, prior)),
  );
  const total = odds.reduce((sum, one) => sum + one, 0);
  const error = importance * (1 / (1 + total ** (-1 / SHARPNESS)) - Number(risk));
  passages.forEach((passage, at) => {
    const share = (error * (odds[at] ?? 0)) / total;
    for (const feature of passage) feature.gradient += share * feature.scale;
  });
}

/** The log-odds that each feature adds, by full-batch Adam with L2 decay. */
export function fit(examples: Example[], view: View): Map<string, number> {
  const features = selectFeatures(examples, view);
  const encoded = examples.map((example) => ({
    example,
    passages: example.passages.map((passage) => [...passage].flatMap((name) => features.get(name) ?? [])),
  }));
  for (let step = 0; step < STEPS; step++) {
    for (const feature of features.values()) feature.gradient = DECAY * feature.weight;
    for (const { example, passages } of encoded) addGradient(passages, example, view.prior);
    for (const feature of features.values()) {
      feature.momentum = 0.7 * feature.momentum + 0.3 * feature.gradient;
      feature.variance = 0.9 * feature.variance + 0.1 * feature.gradient ** 2;
      feature.weight -= (LEARNING_RATE * (1 - step / STEPS) * feature.momentum) / Math.sqrt(feature.variance + 1e-8);
    }
  }
  return new Map([...features].map(([name, { weight, scale }]) => [name, weight * scale]));
}
