import { AppText } from '../AppText';
import { FieldError } from './Field';

// A footer does not scroll, so its text grows less than the content's.
const MAX_FONT_SCALE = 1.3;

type SubmitMessagesProps = { errorMessage: string | undefined; disabledReason?: string };

/** Says, above a submit button, why the last attempt failed or why the button is disabled. */
export function SubmitMessages({ errorMessage, disabledReason }: SubmitMessagesProps) {
  return (
    <>
      <FieldError announce message={errorMessage} maxScale={MAX_FONT_SCALE} />
      {disabledReason ? (
        <AppText variant="secondary" color="textMuted" align="center" maxScale={MAX_FONT_SCALE}>
          {disabledReason}
        </AppText>
      ) : null}
    </>
  );
}
