import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditSceneScreen } from '@/components/scenes';

export default function EditScene(): ReactElement {
  return <EditSceneScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
