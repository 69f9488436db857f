import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/theme';

import { AppText, type AppTextProps } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Column, Row } from '../Layout';

type FieldMessagesProps = {
  error?: string;
  /** Says who can see the value. An error takes its position. */
  privacyNote?: string;
  counter?: { length: number; maxLength: number };
};

export type FieldProps = Omit<FieldMessagesProps, 'counter'> & { label: string; hint?: string };

/** The label and hint above any form control, and its error, privacy note and counter below. */
export function Field({
  label,
  hint,
  children,
  ...messages
}: PropsWithChildren<FieldProps & FieldMessagesProps>) {
  return (
    <Column gap="sm">
      <Column>
        <AppText variant="row">{label}</AppText>
        {hint ? (
          <AppText variant="secondary" color="textMuted">
            {hint}
          </AppText>
        ) : null}
      </Column>
      {children}
      <FieldMessages {...messages} />
    </Column>
  );
}

export function FieldMessages({ error, privacyNote, counter }: FieldMessagesProps) {
  if (!error && !privacyNote && !counter) return null;

  return (
    <Row gap="md" align="flex-start">
      <Column fill>{error ? <FieldError message={error} /> : <PrivacyNote message={privacyNote} />}</Column>
      {counter && (
        <AppText
          variant="caption"
          maxScale={1.4}
          color={counter.length > counter.maxLength ? 'errorText' : 'textMuted'}
        >
          {counter.length} / {counter.maxLength}
        </AppText>
      )}
    </Row>
  );
}

type FieldErrorProps = {
  message: string | undefined;
  /** Speaks the message. Set it on one error per form, so that announcements do not interrupt each other. */
  announce?: boolean;
  maxScale?: number;
};

export function FieldError({ message, announce = false, maxScale }: FieldErrorProps) {
  useAnnouncement(announce ? message : undefined);
  if (!message) return null;

  return (
    <IconMessage role="alert" icon="alert-circle" color="errorText" maxScale={maxScale}>
      {message}
    </IconMessage>
  );
}

export function PrivacyNote({ message }: { message: string | undefined }) {
  if (!message) return null;

  return (
    <IconMessage icon="lock-closed-outline" color="textMuted">
      {message}
    </IconMessage>
  );
}

/** The icon is centred on the first line of the text. */
function IconMessage({ icon, ...textProps }: AppTextProps & { icon: IconName }) {
  const { fontSize, lineHeight } = useTheme().getTextStyle('secondary', textProps.maxScale);
  return (
    <Row align="flex-start" style={styles.row}>
      <Icon name={icon} size={fontSize + 2} color={textProps.color} style={{ lineHeight }} />
      <AppText variant="secondary" style={styles.message} {...textProps} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { gap: 6 }, message: { flex: 1 } });
