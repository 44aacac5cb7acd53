import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '../../domain/limits';
import { colors } from '../../styles/colors';
import { sizes, spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { AppTextInput } from '../common/AppTextInput';
import { IconButton } from '../common/IconButton';

const COUNTER_MIN_LENGTH = 800;

type Props = { isEditable: boolean; canSend: boolean; onSend: (text: string) => void };

export function Composer({ isEditable, canSend, onSend }: Props): ReactElement {
  const [text, setText] = useState('');
  const isSendable = canSend && text.trim() !== '';

  function handleSend(): void {
    if (!isSendable) return;
    onSend(text.trim());
    setText('');
  }

  return (
    <View style={styles.composer}>
      {text.length >= COUNTER_MIN_LENGTH && (
        <AppText variant="caption" color="textSecondary" style={styles.counter}>
          {`${text.length}/${LIMITS.chatMessageLength}`}
        </AppText>
      )}
      <View style={[styles.box, !isEditable && styles.disabledBox]}>
        <AppTextInput
          aria-label="Message"
          aria-disabled={!isEditable}
          placeholder="Ask about your closet"
          editable={isEditable}
          enterKeyHint="send"
          submitBehavior="submit"
          maxLength={LIMITS.chatMessageLength}
          value={text}
          onChangeText={setText}
          onSubmitEditing={handleSend}
        />
        <IconButton
          variant="accent"
          icon="arrow-up"
          label="Send"
          isDisabled={!isSendable}
          onPress={handleSend}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  counter: { textAlign: 'right' },
  box: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: sizes.button / 2,
    backgroundColor: colors.surface,
  },
  disabledBox: { borderColor: colors.border, backgroundColor: colors.tile },
});
