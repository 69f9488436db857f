import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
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
    <Row gap="xs" align="flex-start">
      <Icon inline name="alert-circle" size={16} color="errorText" style={styles.icon} />
      <AppText role="alert" variant="secondary" color="errorText" maxScale={maxScale} style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

export function PrivacyNote({ message }: { message: string | undefined }) {
  if (!message) return null;

  return (
    <Row gap="xs" align="flex-start">
      <Icon inline name="lock-closed-outline" size={15} color="accent" style={styles.icon} />
      <AppText variant="secondary" color="textMuted" style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ icon: { marginTop: 2, marginRight: 2 }, message: { flex: 1 } });
