import type { ReactElement } from 'react';
import { ReflectScreen } from '@/components/capture';
import { ForActiveQuality } from '@/components/shell';

export default function Reflect(): ReactElement {
  return <ForActiveQuality>{(quality) => <ReflectScreen quality={quality} />}</ForActiveQuality>;
}
