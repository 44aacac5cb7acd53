import * as Linking from 'expo-linking';
import { useEffect, useEffectEvent, useState } from 'react';
import { hasErrorCode } from '../services/api/apiError';
import { useSession } from '../stores/useSession';

export type SignInLink = {
  status: 'none' | 'verifying' | 'expired' | 'failed';
  retryVerification: () => void;
  clearStatus: () => void;
};

const SIGN_IN_URL_PATTERN = /\/sign-in\/?\?token=([\w-]+)/;

/** Signs in with the emailed link that started the app or that arrives while it runs. */
export function useSignInLink(): SignInLink {
  const { status: sessionStatus, verifySignInToken } = useSession();
  const [attempt, setAttempt] = useState<{ token: string; status: SignInLink['status'] } | null>(null);
  const isSessionRestored = sessionStatus !== 'restoring';

  async function verifyToken(token: string): Promise<void> {
    setAttempt({ token, status: 'verifying' });
    try {
      await verifySignInToken(token);
      setAttempt(null);
    } catch (error) {
      const isExpired = hasErrorCode(error, 'link_expired', 'invalid_request');
      setAttempt({ token, status: isExpired ? 'expired' : 'failed' });
    }
  }

  const handleUrl = useEffectEvent((url: string | null) => {
    const token = url?.match(SIGN_IN_URL_PATTERN)?.[1];
    if (token && sessionStatus === 'signedOut') void verifyToken(token);
  });

  useEffect(() => {
    if (!isSessionRestored) return;
    void Linking.getInitialURL().then((url) => handleUrl(url));
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, [isSessionRestored]);

  return {
    status: attempt?.status ?? 'none',
    retryVerification: () => {
      if (attempt) void verifyToken(attempt.token);
    },
    clearStatus: () => setAttempt(null),
  };
}
