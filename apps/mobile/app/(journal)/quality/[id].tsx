import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { QualityScreen } from '@/components/qualities';

export default function Quality(): ReactElement {
  return <QualityScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
