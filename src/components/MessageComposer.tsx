import { useState, type ReactNode, type Ref } from 'react';
import type { TextInput } from 'react-native';

import { getErrorMessage } from '@/api';
import { useExclusiveAction } from '@/hooks/use-exclusive-action';
import { countCharacters } from '@/lib/format';
import { playSelectionHaptic } from '@/lib/haptics';
import { createStyles } from '@/theme';

import { AppText } from './AppText';
import { FooterBar } from './Footer';
import { AppTextInput } from './form/AppTextInput';
import { FieldMessages } from './form/Field';
import { IconButton } from './IconButton';
import { Row } from './Layout';

const CONTROL_HEIGHT = 50;
const COUNTER_THRESHOLD_RATIO = 0.9;

type MessageComposerProps = {
  /** Also the input's accessible label. */
  placeholder: string;
  maxLength: number;
  /** Receives the trimmed text. If it throws or rejects, the text is restored and the error shown. */
  onSend: (text: string) => unknown;
  sendLabel?: string;
  initialText?: string;
  onChangeText?: (text: string) => void;
  /** Disables sending, but not typing, and says why. */
  disabledReason?: string;
  autoFocus?: boolean;
  /** Shown above the input. */
  children?: ReactNode;
  ref?: Ref<TextInput>;
};

/** The footer of a `<Screen avoidKeyboard>`. It owns the draft, so typing re-renders nothing else. */
export function MessageComposer({
  placeholder,
  maxLength,
  onSend,
  sendLabel = 'Send',
  initialText = '',
  onChangeText,
  disabledReason,
  children,
  ...inputProps
}: MessageComposerProps) {
  const styles = useStyles();
  const [text, setText] = useState(initialText);
  const [sendError, setSendError] = useState<string>();
  const length = countCharacters(text);

  function changeText(nextText: string) {
    setText(nextText);
    setSendError(undefined);
    onChangeText?.(nextText);
  }

  const [sendText, isSending] = useExclusiveAction(async () => {
    playSelectionHaptic();
    changeText('');
    try {
      await onSend(text.trim());
    } catch (error) {
      setText((laterText) => (laterText ? `${text} ${laterText}` : text));
      setSendError(getErrorMessage(error));
      onChangeText?.(text);
    }
  });

  return (
    <FooterBar>
      {children}
      {disabledReason ? (
        <AppText variant="secondary" color="textMuted" maxScale={1.3}>
          {disabledReason}
        </AppText>
      ) : null}
      <FieldMessages
        error={length > maxLength ? 'That’s too long to send. Shorten it a little.' : sendError}
        counter={length >= maxLength * COUNTER_THRESHOLD_RATIO ? { length, maxLength } : undefined}
      />
      <Row gap="md" align="flex-end">
        <AppTextInput
          multiline
          numberOfLines={text ? undefined : 1}
          aria-label={placeholder}
          placeholder={placeholder}
          value={text}
          onChangeText={changeText}
          style={styles.input}
          {...inputProps}
        />
        <IconButton
          icon="arrow-up"
          variant="primary"
          label={sendLabel}
          disabled={length === 0 || length > maxLength || isSending || Boolean(disabledReason)}
          onPress={sendText}
          style={styles.sendButton}
        />
      </Row>
    </FooterBar>
  );
}

const useStyles = createStyles(({ colors, getTextStyle, spacing }) => ({
  input: {
    ...getTextStyle('body', 1.5),
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    maxHeight: 140,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: CONTROL_HEIGHT / 2,
  },
  sendButton: { width: CONTROL_HEIGHT, height: CONTROL_HEIGHT },
}));
