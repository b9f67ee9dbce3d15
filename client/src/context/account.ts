import type { Me } from '@tds/contract';
import { createContext } from 'react';

/** The last account that was signed in. It outlasts a sign-out, so that screens on their way out can still draw. */
export const SignedInAccount = createContext<Me | undefined>(undefined);
