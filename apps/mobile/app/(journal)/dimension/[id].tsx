import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DimensionScreen } from '@/components/map';

export default function Dimension(): ReactElement {
  return <DimensionScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
