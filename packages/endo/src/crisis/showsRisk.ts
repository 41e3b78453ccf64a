import { fires, read } from './model';
import { unpack, type Weights } from './packing';
import packed from './weights.json';

let weights: Weights | undefined;

/** Whether text suggests that its writer may be in danger, and so should be offered support. */
export function showsRisk(text: string): boolean {
  return fires(read(text), (weights ??= unpack(packed)));
}
