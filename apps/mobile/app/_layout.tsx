import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { AppFrame, RootNavigator } from '@/components/shell';
import { queryClient } from '@/lib/queryClient';

export { CrashScreen as ErrorBoundary } from '@/components/shell';

export default function RootLayout(): ReactElement {
  return (
    <QueryClientProvider client={queryClient}>
      <AppFrame>
        <RootNavigator />
      </AppFrame>
    </QueryClientProvider>
  );
}
