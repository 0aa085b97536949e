import * as z from 'zod/mini';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;

const NO_EMAIL = 'Enter your email address.';
const BAD_EMAIL = 'Enter an email address like name@example.com.';
const NO_PASSWORD = 'Enter your password.';

const email = z.pipe(
  z.string(NO_EMAIL).check(z.trim(), z.toLowerCase(), z.minLength(1, NO_EMAIL)),
  z.email(BAD_EMAIL).check(z.maxLength(MAX_EMAIL_LENGTH, BAD_EMAIL)),
);

/** What a new account needs. */
export const credentialsSchema = z.object({
  email,
  password: z
    .string(NO_PASSWORD)
    .check(
      z.minLength(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`),
      z.maxLength(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`),
    ),
});

/** A password that is only compared: one of any length is wrong rather than malformed. */
export const passwordCheckSchema = z.object({
  password: z.string(NO_PASSWORD).check(z.minLength(1, NO_PASSWORD)),
});

export const loginSchema = z.extend(passwordCheckSchema, { email });

export type Credentials = z.output<typeof credentialsSchema>;

export interface SignedIn {
  token: string;
  user: { id: string; email: string };
}
