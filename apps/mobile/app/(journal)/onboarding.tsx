import type { ReactElement } from 'react';
import { AddQualityScreen } from '@/components/qualities';

export default function Onboarding(): ReactElement {
  return <AddQualityScreen first />;
}
