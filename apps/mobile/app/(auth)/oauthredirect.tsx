import { maybeCompleteAuthSession } from 'expo-web-browser';
import { useEffect } from 'react';
import { goBack } from '@/lib/navigation';

/** Google returns here. A browser's popup hands its address to the window that opened it; a phone just steps back. */
export default function OAuthRedirect(): null {
  useEffect(() => {
    if (maybeCompleteAuthSession().type !== 'success') goBack();
  }, []);
  return null;
}
