import axios from 'axios';

import { createSession, sendSignInCode, type Viewer } from '@/api/generated';
import type { Adapters } from '@/platform';
import { signIn, signOut } from '@/stores/session';

import { apiUrl } from '../environment';

export type TestLogin = Pick<Viewer, 'id' | 'email' | 'name' | 'status' | 'role'>;

export async function listTestLogins(): Promise<TestLogin[]> {
  return (await axios.get<TestLogin[]>(`${apiUrl}/dev/members`)).data;
}

/** Completes the real email flow with the code that the dev mailer captured. */
export async function signInAs(adapters: Adapters, email: string): Promise<void> {
  await sendSignInCode({ body: { email } });
  const emails = await axios.get<{ Code: string }[]>(`${apiUrl}/dev/emails`, { params: { to: email } });
  const code = emails.data.findLast((message) => message.Code)?.Code ?? '';
  const session = await createSession({ body: { email, code, deviceName: 'Test login' } });
  await signOut(adapters);
  await signIn(adapters, session.data);
}
