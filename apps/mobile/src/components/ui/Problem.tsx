import type { ReactElement } from 'react';
import { RuleError } from '@growth-journal/journal';
import { explain } from '@/lib/wording';
import { Text } from './Text';

export function Problem({ message }: { message: string | undefined }): ReactElement | null {
  if (!message) return null;
  return (
    <Text role="alert" variant="small" ink="rose">
      {message}
    </Text>
  );
}

interface FormProblemProps {
  error: unknown;
  /** Fields that show their own problem. */
  besides?: string[];
}

export function FormProblem({ error, besides = [] }: FormProblemProps): ReactElement | null {
  if (!error || (error instanceof RuleError && besides.includes(error.field ?? ''))) return null;
  return <Problem message={explain(error)} />;
}
