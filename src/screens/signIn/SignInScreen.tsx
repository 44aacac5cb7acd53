import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { CheckInbox } from '../../components/signIn/CheckInbox';
import { EmailForm } from '../../components/signIn/EmailForm';
import { GarmentMosaic } from '../../components/signIn/GarmentMosaic';
import { useSignInEmail } from '../../components/signIn/useSignInEmail';
import type { SignInLink } from '../../navigation/useSignInLink';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/metrics';

type Props = { signInLink: SignInLink; accessory?: ReactNode };

const TALL_WINDOW_HEIGHT = 760;

export function SignInScreen({ signInLink, accessory }: Props): ReactElement {
  const signInEmail = useSignInEmail(signInLink.clearStatus);
  const { height: windowHeight } = useWindowDimensions();
  const isLinkExpired = signInLink.status === 'expired';

  if (signInLink.status === 'verifying') {
    return (
      <Screen>
        <EmptyState icon="hanger" title="Signing you in" message="Your closet is a moment away.">
          <ActivityIndicator color={colors.textSecondary} />
        </EmptyState>
      </Screen>
    );
  }

  if (signInLink.status === 'failed') {
    return (
      <Screen>
        <EmptyState
          icon="cloud-off-outline"
          title="We couldn’t sign you in"
          message="Check your connection, then try the link again."
          action={{ label: 'Retry', onPress: signInLink.retryVerification }}
        >
          <Button variant="text" label="Request a new link" onPress={signInLink.clearStatus} />
        </EmptyState>
      </Screen>
    );
  }

  if (signInEmail.sentAt !== null && !isLinkExpired) {
    return (
      <Screen>
        <CheckInbox signInEmail={signInEmail} sentAt={signInEmail.sentAt}>
          {accessory}
        </CheckInbox>
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <GarmentMosaic rowCount={windowHeight >= TALL_WINDOW_HEIGHT ? 3 : 2} />
        <EmailForm signInEmail={signInEmail} isLinkExpired={isLinkExpired} />
        {accessory}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg },
});
