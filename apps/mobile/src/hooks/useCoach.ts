import type { CoachMessage } from '@growth-journal/contract';
import { addMessage, answerMessage, moveToEnd, warmUp, type NewMessage } from '@growth-journal/endo';
import { RuleError } from '@growth-journal/journal';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import type { Task } from '@/stores';
import { useAccount } from './useAccount';
import { useEndoTask } from './useEndoTask';

interface Answering {
  messageId: string;
  lookingBack: boolean;
}

export interface Coach {
  /** When done, the calls left today. */
  task: Task<number | undefined, Answering> | undefined;
  /** Resolves once the message is stored; the reply follows in `task`. */
  send: (message: Omit<NewMessage, 'qualityId'>) => Promise<void>;
  retry: (message: CoachMessage) => void;
}

export function useCoach(qualityId: string): Coach {
  const { endo, journal } = useAccount();
  const { task, start } = useEndoTask<number | undefined, Answering>(`coach:${qualityId}`);
  const answer = (message: CoachMessage, again = false): void =>
    start(async (_signal, report) => {
      report({ messageId: message.id, lookingBack: false });
      const latest = again ? await moveToEnd(journal, message) : message;
      return answerMessage(endo, latest, () => report({ messageId: message.id, lookingBack: true }));
    });
  const storing = useRef(false);
  const send: Coach['send'] = async (message) => {
    if (storing.current || task?.status === 'running')
      throw new RuleError('Endo is still answering your last message.');
    storing.current = true;
    answer(await addMessage(journal, { qualityId, ...message }).finally(() => (storing.current = false)));
  };
  return { task, send, retry: (message) => answer(message, true) };
}

export function useWarmEndo(qualityId: string): void {
  const { endo } = useAccount();
  // A failure here comes up again, and is shown, with the first real request.
  useFocusEffect(useCallback(() => void warmUp(endo, qualityId).catch(() => undefined), [endo, qualityId]));
}
