import { z } from "zod";

import { emailCodeField, emailField, newPasswordField, passwordField } from "../input/fields";
import { DEFAULT_LANGUAGE, LANGUAGES } from "../rules/languages";
import type { EndpointTable } from "./endpoint";
import { normalizeCro, personalDataFields, userSchema } from "./users";

export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
const refreshTokenBodySchema = z.object({ refreshToken: z.string().min(1).max(500) });

/** Pass an object with these fields through `normalizeCro`. */
export const signUpProfileFields = {
  ...personalDataFields,
  language: z.enum(LANGUAGES).default(DEFAULT_LANGUAGE),
};

const signUpSchema = z
  .object({ ...signUpProfileFields, password: newPasswordField })
  .transform(normalizeCro);

const credentialsSchema = z.object({ email: emailField, password: passwordField.min(1) });

const passwordResetSchema = z.object({
  email: emailField,
  code: emailCodeField,
  password: newPasswordField,
});

export type Session = z.output<typeof sessionSchema>;
export type SignUp = z.output<typeof signUpSchema>;
export type SignUpProfile = Omit<SignUp, "password">;
export type PasswordReset = z.output<typeof passwordResetSchema>;

export const authEndpoints = {
  signUp: {
    method: "post",
    path: "/auth/signup",
    summary: "Create an account with a password",
    access: "public",
    body: signUpSchema,
    status: 201,
    response: sessionSchema,
  },
  logIn: {
    method: "post",
    path: "/auth/login",
    summary: "Start a session with e-mail and password",
    access: "public",
    body: credentialsSchema,
    status: 200,
    response: sessionSchema,
  },
  refreshSession: {
    method: "post",
    path: "/auth/refresh",
    summary: "Exchange a refresh token for a new token pair and the current user",
    access: "public",
    body: refreshTokenBodySchema,
    status: 200,
    response: sessionSchema,
  },
  logOut: {
    method: "post",
    path: "/auth/logout",
    summary: "End the session of a refresh token",
    access: "public",
    body: refreshTokenBodySchema,
    status: 204,
  },
  reauthenticate: {
    method: "post",
    path: "/auth/reauthenticate",
    summary: "Confirm the password, for calls that need recent authentication",
    access: "user",
    body: z.object({ password: passwordField.min(1) }),
    status: 204,
  },
  requestPasswordResetCode: {
    method: "post",
    path: "/auth/password-reset/code",
    summary: "E-mail a password reset code, if the address has an account",
    access: "public",
    body: z.object({ email: emailField }),
    status: 204,
  },
  resetPassword: {
    method: "post",
    path: "/auth/password-reset",
    summary: "Set a new password, revoke all sessions and passkeys, and start a new session",
    access: "public",
    body: passwordResetSchema,
    status: 200,
    response: sessionSchema,
  },
  setPassword: {
    method: "put",
    path: "/me/password",
    summary: "Change the password or set the first one, and revoke the other sessions",
    access: "user",
    requiresRecentAuthentication: true,
    body: z.object({ password: newPasswordField }),
    status: 200,
    response: userSchema,
  },
} as const satisfies EndpointTable;
