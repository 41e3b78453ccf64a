import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SceneScreen } from '@/components/scenes';

export default function Scene(): ReactElement {
  return <SceneScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
