import { AppText } from './AppText';

// An address has no spaces to wrap at, so it grows less than other text.
const MAX_FONT_SCALE = 1.4;

export function EmailText({ email }: { email: string }) {
  return (
    <AppText variant="secondary" color="textMuted" maxScale={MAX_FONT_SCALE}>
      {email}
    </AppText>
  );
}
