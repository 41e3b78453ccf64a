import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditMomentScreen } from '@/components/capture';

export default function EditMoment(): ReactElement {
  return <EditMomentScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
