import { maybeCompleteAuthSession } from 'expo-web-browser';
import { useEffect } from 'react';
import { goBack } from '@/lib/navigation';

/** Google returns here in a browser, whose popup hands its address to the window that opened it. */
export default function OAuthRedirect(): null {
  useEffect(() => {
    if (maybeCompleteAuthSession().type !== 'success') goBack();
  }, []);
  return null;
}
