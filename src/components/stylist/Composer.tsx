import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { LIMITS } from '../../domain/limits';
import { colors } from '../../styles/colors';
import { sizes, spacing } from '../../styles/metrics';
import { textStyles } from '../../styles/typography';
import { AppText } from '../common/AppText';
import { AppTextInput } from '../common/AppTextInput';
import { IconButton } from '../common/IconButton';

const COUNTER_MIN_LENGTH = 800;
const MAX_LINE_COUNT = 4;
const TEXT_PADDING = 11;

type Props = { isEditable: boolean; canSend: boolean; onSend: (text: string) => void };

export function Composer({ isEditable, canSend, onSend }: Props): ReactElement {
  const [text, setText] = useState('');
  const isSendable = canSend && text.trim() !== '';

  function handleSend(): void {
    if (!isSendable) return;
    onSend(text.trim());
    setText('');
    // An outfit card needs the room that the keyboard takes.
    Keyboard.dismiss();
  }

  return (
    <View style={styles.composer}>
      {text.length >= COUNTER_MIN_LENGTH && (
        <AppText variant="caption" color="textSecondary" style={styles.counter}>
          {`${text.length}/${LIMITS.chatMessageLength}`}
        </AppText>
      )}
      <View style={[styles.box, !isEditable && styles.disabledBox]}>
        <View style={styles.field}>
          {/* An invisible copy of the text sizes the field, so that it grows line by line up to a limit. */}
          <AppText aria-hidden numberOfLines={MAX_LINE_COUNT} style={styles.sizingText}>
            {`${text} `}
          </AppText>
          <AppTextInput
            multiline
            blurOnSubmit
            aria-label="Message"
            aria-disabled={!isEditable}
            placeholder="Ask about your closet"
            editable={isEditable}
            enterKeyHint="send"
            maxLength={LIMITS.chatMessageLength}
            value={text}
            style={styles.input}
            onChangeText={setText}
            onSubmitEditing={handleSend}
          />
        </View>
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
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: sizes.button / 2,
    backgroundColor: colors.surface,
  },
  field: { flex: 1, minHeight: sizes.touchTarget },
  sizingText: { paddingVertical: TEXT_PADDING, opacity: 0 },
  input: {
    ...StyleSheet.absoluteFill,
    paddingTop: TEXT_PADDING,
    paddingBottom: TEXT_PADDING,
    lineHeight: textStyles.body.lineHeight,
    textAlignVertical: 'top',
  },
  disabledBox: { borderColor: colors.border, backgroundColor: colors.tile },
});
