import { RuleError } from '@growth-journal/journal';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { Dialog, Field } from '@/components/ui';
import { useSubmission } from '@/hooks';
import { chooseServer } from '@/lib/session';
import { explain } from '@/lib/wording';

interface ServerDialogProps {
  current: string;
  onClose: () => void;
}

const addressSchema = z.url({ protocol: /^https?$/ });

export function ServerDialog({ current, onClose }: ServerDialogProps): ReactElement {
  const [typed, setTyped] = useState(current);
  const { submit, error } = useSubmission(async () => {
    const address = addressSchema.safeParse(typed.includes('://') ? typed : `https://${typed.trim()}`).data;
    if (!address) throw new RuleError('Enter an address such as https://journal.example.com.');
    await chooseServer(address);
    onClose();
  });
  return (
    <Dialog
      title="Server"
      message="Where your journal is synced."
      onClose={onClose}
      action={{ label: 'Save', onPress: submit }}
    >
      <Field
        label="Address"
        value={typed}
        onChangeText={setTyped}
        problem={error ? explain(error) : undefined}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
    </Dialog>
  );
}
