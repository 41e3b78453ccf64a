import type { ReactElement } from 'react';
import { Dialog } from '@/components/ui';
import { useConfirmation } from '@/stores';

export function ConfirmationHost(): ReactElement | null {
  const { asked } = useConfirmation();
  if (!asked) return null;
  const { title, message, confirmLabel, answer } = asked;
  return (
    <Dialog
      title={title}
      message={message}
      onClose={() => answer(false)}
      action={{ label: confirmLabel, tone: 'rose', onPress: () => answer(true) }}
    />
  );
}
