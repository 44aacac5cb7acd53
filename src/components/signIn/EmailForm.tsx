import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '../../domain/limits';
import { layoutStyles } from '../../styles/layoutStyles';
import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { TextField } from '../common/TextField';
import type { SignInEmail } from './useSignInEmail';

type Props = { signInEmail: SignInEmail; isLinkExpired: boolean };

export function EmailForm({ signInEmail, isLinkExpired }: Props): ReactElement {
  const { email, setEmail, emailError, sendError, isSending, sendLink } = signInEmail;
  return (
    <View style={styles.form}>
      <View style={layoutStyles.row}>
        <Icon name="hanger" size={26} />
        <AppText variant="heading">Hemline</AppText>
      </View>
      <AppText role="heading" variant="title">
        Wear more of what you already own.
      </AppText>
      {isLinkExpired ? (
        <Banner tone="danger" icon="link-variant-off" message="Link expired, request a new one" />
      ) : (
        <AppText color="textSecondary">No password. We’ll email you a sign-in link.</AppText>
      )}
      <TextField
        label="Email address"
        isLabelHidden
        icon="email-outline"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        maxLength={LIMITS.emailLength}
        value={email}
        errorMessage={emailError ?? sendError}
        onChangeText={setEmail}
        onSubmitEditing={sendLink}
      />
      <Button label={sendError ? 'Retry' : 'Email me a link'} isLoading={isSending} onPress={sendLink} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md, paddingTop: spacing.sm },
});
