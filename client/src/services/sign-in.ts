import type { Proof } from '@tds/contract';
import { api } from './api';
import { rememberMe } from './queries';
import { beginSession } from './session';

export async function signIn(proof: Proof): Promise<void> {
  const { token, user } = await api.signIn({ body: proof });
  rememberMe(user);
  await beginSession(token);
}
