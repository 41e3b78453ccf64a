import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { OutgoingScreen } from '@/components/privacy';

export default function Outgoing(): ReactElement {
  return <OutgoingScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
