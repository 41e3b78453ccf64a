import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MomentScreen } from '@/components/moments';

export default function Moment(): ReactElement {
  return <MomentScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
