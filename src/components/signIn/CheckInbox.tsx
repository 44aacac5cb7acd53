import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { useBackButton } from '../common/useBackButton';
import type { SignInEmail } from './useSignInEmail';

type Props = { signInEmail: SignInEmail; sentAt: number; children?: ReactNode };

const RESEND_DELAY_MS = 60_000;

export function CheckInbox({ signInEmail, sentAt, children }: Props): ReactElement {
  const { email, sendError, isSending, sendLink, editEmail } = signInEmail;
  // Reading the clock, not counting ticks, keeps the countdown right while the user is in their mail app.
  const [now, setNow] = useState(sentAt);
  const remainingSeconds = Math.ceil((RESEND_DELAY_MS - Math.max(now - sentAt, 0)) / 1000);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  useBackButton(true, editEmail);

  return (
    <EmptyState icon="email-fast-outline" title="Check your inbox" message="We sent a sign-in link to">
      <AppText variant="bodyStrong" isCentered style={styles.email}>
        {email.trim()}
      </AppText>
      <AppText color="textSecondary" isCentered>
        Open it on this phone within 15 minutes.
      </AppText>
      <View style={styles.actions}>
        {sendError && <Banner tone="danger" icon="alert-circle-outline" message={sendError} />}
        <Button
          label={remainingSeconds > 0 ? `Resend link in ${remainingSeconds} s` : 'Resend link'}
          isDisabled={remainingSeconds > 0}
          isLoading={isSending}
          onPress={sendLink}
        />
        <Button variant="text" label="Use a different email" onPress={editEmail} />
        {children}
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  email: { alignSelf: 'stretch', marginVertical: -spacing.xs },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.xl },
});
