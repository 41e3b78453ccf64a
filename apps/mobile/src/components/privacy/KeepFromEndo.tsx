import type { ReactElement } from 'react';
import { Checkbox } from '@/components/ui';

interface KeepFromEndoProps {
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function KeepFromEndo(props: KeepFromEndoProps): ReactElement {
  return <Checkbox label="Keep from Endo" detail="Stays in your journal, out of every AI request" {...props} />;
}
