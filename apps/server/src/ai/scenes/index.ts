import type { ReplyOf, RequestOf, scenesRoute } from '@growth-journal/contract';
import type { Generate } from '../gemini';
import { checkCards } from './checks';
import { scenesJob } from './prompt';

export { makeStepSmaller } from './smallerStep';

export async function findScenes(
  generate: Generate,
  request: RequestOf<typeof scenesRoute>,
): Promise<ReplyOf<typeof scenesRoute>> {
  return { cards: checkCards((await generate(scenesJob, request)).cards, request) };
}
