import { fires, read } from './model';
import { matchesRule } from './rules';
import weights from './weights.json';

/** Whether text suggests that its writer may be in danger, and so should be offered support. */
export function showsRisk(text: string): boolean {
  const reading = read(text);
  return fires(reading, weights) || matchesRule(reading.plain, reading.concepts);
}
