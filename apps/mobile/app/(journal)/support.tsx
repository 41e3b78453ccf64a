import type { ReactElement } from 'react';
import { SupportCard } from '@/components/support';
import { Screen } from '@/components/ui';

export default function Support(): ReactElement {
  return (
    <Screen title="Get support">
      <SupportCard />
    </Screen>
  );
}
