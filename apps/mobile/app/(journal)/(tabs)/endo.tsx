import type { ReactElement } from 'react';
import { EndoScreen } from '@/components/endo';
import { ForActiveQuality } from '@/components/shell';

export default function Endo(): ReactElement {
  return <ForActiveQuality>{(quality) => <EndoScreen quality={quality} />}</ForActiveQuality>;
}
