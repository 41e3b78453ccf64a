import type { ReactElement } from 'react';
import { HomeScreen } from '@/components/home';
import { ForActiveQuality } from '@/components/shell';

export default function Home(): ReactElement {
  return <ForActiveQuality>{(quality) => <HomeScreen quality={quality} />}</ForActiveQuality>;
}
