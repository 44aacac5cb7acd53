import { useState, type ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { AppText } from '../src/components/common/AppText';
import { Button } from '../src/components/common/Button';
import { useSession } from '../src/stores/useSession';
import { spacing } from '../src/styles/metrics';

type Props = { apiBaseUrl: string };

async function requestDemoToken(apiBaseUrl: string): Promise<string> {
  const response = await fetch(`${apiBaseUrl}/dev/demo-sign-in`, { method: 'POST' });
  if (!response.ok) {
    throw new Error(`POST /dev/demo-sign-in returned status ${response.status}`);
  }
  return (await response.json()).token;
}

export function SignInAccessory({ apiBaseUrl }: Props): ReactElement {
  const { verifySignInToken } = useSession();
  const [status, setStatus] = useState<'idle' | 'loading' | 'failed'>('idle');

  async function signInAsDemo(): Promise<void> {
    setStatus('loading');
    try {
      await verifySignInToken(await requestDemoToken(apiBaseUrl));
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  return (
    <View>
      <View style={styles.buttons}>
        <Button
          variant="neutral"
          size="small"
          icon="hanger"
          label="Sign in as demo"
          isLoading={status === 'loading'}
          onPress={signInAsDemo}
        />
        <Button
          variant="neutral"
          size="small"
          icon="inbox-outline"
          label="Dev inbox"
          onPress={() => Linking.openURL(`${apiBaseUrl}/dev/mail`)}
        />
      </View>
      {status === 'failed' && (
        <AppText role="alert" variant="caption" color="danger" isCentered>
          Couldn’t sign in. Is the dev server running at {apiBaseUrl}?
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.sm },
});
