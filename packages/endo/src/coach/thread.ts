import { splitCitations, type CoachMessage, type Day } from '@growth-journal/contract';
import { dayOfMoment } from '@growth-journal/growth';
import { getRecords, listChildren, type Journal } from '@growth-journal/journal';

/** Prose, or a citation. A cited moment that has been deleted has no day. */
export type MessagePart = string | { momentId: string; day: Day | null };

export interface ThreadEntry {
  message: CoachMessage;
  day: Day;
  parts: MessagePart[];
}

/** The latest messages, newest first, with citations dated from the journal. */
export async function readThread(journal: Journal, qualityId: string, limit: number): Promise<ThreadEntry[]> {
  const messages = await listChildren(journal, 'coachMessage', qualityId, limit);
  const citedIds = messages.flatMap(({ citedMomentIds }) => citedMomentIds);
  const days = new Map((await getRecords(journal, 'moment', citedIds)).map((own) => [own.id, dayOfMoment(own)]));
  const partsOf = (text: string): MessagePart[] =>
    splitCitations(text).map((part, index) => (index % 2 ? { momentId: part, day: days.get(part) ?? null } : part));
  return messages.map((message) => ({
    message,
    day: journal.localDayOf(message.createdAt),
    parts: message.role === 'coach' ? partsOf(message.text) : [message.text],
  }));
}

export function plainText({ parts }: ThreadEntry): string {
  return parts.map((part) => (typeof part === 'string' ? part : `(${part.day ?? 'deleted moment'})`)).join('');
}
