import type { z } from 'zod';
import { api, enter } from '@/auth/session';
import type { resetPasswordInput, SignedIn, signInInput, signUpInput } from '@/core/accounts';

const enterThrough =
  <Schema extends z.ZodType>(path: string) =>
  async (input: z.output<Schema>): Promise<void> => {
    const { data } = await api.http.post<SignedIn>(path, input);
    await enter(data);
  };

export const signIn = enterThrough<typeof signInInput>('/auth/login');
export const signUp = enterThrough<typeof signUpInput>('/auth/signup');
export const resetPassword = enterThrough<typeof resetPasswordInput>('/auth/reset');
