import type { coachRoute, JournalSearch, RequestOf } from '@growth-journal/contract';
import { unusableAnswer, type Generate } from '../gemini';
import { checkReply, checkSearch, faultsIn } from './checks';
import { firstTurnJob, lookBackJob } from './prompt';

export type CoachTurn = { search: JournalSearch } | { text: string; citedAliases: string[]; risk: boolean };

const CARE_FIRST =
  'What you wrote matters, and I am glad you said it. Are you safe right now? Please reach someone you trust, or one of the helplines below.';

/** One turn of the model: a search for the device to run, or a checked reply. */
export async function coachTurn(generate: Generate, request: RequestOf<typeof coachRoute>): Promise<CoachTurn> {
  const { lookBackTicket, ...context } = request;
  const data = { searched: Boolean(lookBackTicket), ...context };
  const job = data.searched ? lookBackJob : firstTurnJob;
  const first = await generate(job, data);
  const search = data.searched ? null : checkSearch(first);
  if (search) return { search };

  const faults = faultsIn(first, request);
  const second =
    faults.length > 0 ? await generate(job, { ...data, draft: { text: first.text, faults } }).catch(() => null) : null;
  const risk = first.risk || Boolean(second?.risk);
  const reply = checkReply(second?.text ? second : first, request);
  if (reply.text) return { ...reply, risk };
  if (risk) return { text: CARE_FIRST, citedAliases: [], risk };
  throw unusableAnswer();
}
