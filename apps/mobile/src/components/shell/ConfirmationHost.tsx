import { usePathname } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { Dialog } from '@/components/ui';
import { useConfirmation } from '@/stores';

export function ConfirmationHost(): ReactElement | null {
  const { asked } = useConfirmation();
  const pathname = usePathname();
  // A question belongs to the screen that asked it, which a browser's Back can take away.
  useEffect(() => () => useConfirmation.getState().asked?.answer(false), [pathname]);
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
