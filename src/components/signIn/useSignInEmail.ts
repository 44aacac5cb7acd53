import { useState } from 'react';
import { hasErrorCode } from '../../services/api/apiError';
import { getErrorMessage } from '../../services/api/errorMessages';
import { useSession } from '../../stores/useSession';

export type SignInEmail = {
  email: string;
  setEmail: (email: string) => void;
  emailError: string | null;
  sendError: string | null;
  isSending: boolean;
  /** When the last link was sent, in epoch milliseconds; null while the address is being entered. */
  sentAt: number | null;
  sendLink: () => void;
  editEmail: () => void;
};

const INVALID_EMAIL_MESSAGE = 'Enter an email address like you@example.com.';

export function useSignInEmail(onSent: () => void): SignInEmail {
  const { requestSignInLink } = useSession();
  const [email, setEmail] = useState('');
  const [emailError, setEmailError] = useState<string | null>(null);
  const [sendError, setSendError] = useState<string | null>(null);
  const [isSending, setIsSending] = useState(false);
  const [sentAt, setSentAt] = useState<number | null>(null);

  function clearErrors(): void {
    setEmailError(null);
    setSendError(null);
  }

  // The server is the one judge of what a valid address is.
  async function sendLink(): Promise<void> {
    clearErrors();
    setIsSending(true);
    try {
      await requestSignInLink(email.trim());
      setSentAt(Date.now());
      onSent();
    } catch (error) {
      if (hasErrorCode(error, 'invalid_request')) setEmailError(INVALID_EMAIL_MESSAGE);
      else setSendError(getErrorMessage(error));
    } finally {
      setIsSending(false);
    }
  }

  return {
    email,
    emailError,
    sendError,
    isSending,
    sentAt,
    setEmail: (nextEmail) => {
      setEmail(nextEmail);
      clearErrors();
    },
    sendLink: () => void sendLink(),
    editEmail: () => {
      setSentAt(null);
      clearErrors();
    },
  };
}
