import type { ReactElement } from 'react';
import { MapScreen } from '@/components/map';
import { ForActiveQuality } from '@/components/shell';

export default function DimensionMap(): ReactElement {
  return <ForActiveQuality>{(quality) => <MapScreen quality={quality} />}</ForActiveQuality>;
}
