import { toApiError } from '@/api';
import type { EmailInput } from '@/api/generated';

const RESEND_INTERVAL_SECONDS = 30;

/** A generated operation that emails a code. */
export type CodeSender = (options: { body: EmailInput }) => Promise<unknown>;

export type SentCode = {
  email: string;
  /** The time from which another code may be requested, in epoch milliseconds. */
  resendTime: number;
};

/** A refusal to resend counts as sent, because the member has a recent code to enter. */
export async function requestCode(sendCode: CodeSender, email: string): Promise<SentCode> {
  let delaySeconds = RESEND_INTERVAL_SECONDS;
  try {
    await sendCode({ body: { email } });
  } catch (error) {
    const { code, retryAfter } = toApiError(error);
    if (code !== 'resend_too_soon') throw error;
    delaySeconds = retryAfter ?? delaySeconds;
  }
  return { email, resendTime: Date.now() + delaySeconds * 1000 };
}
