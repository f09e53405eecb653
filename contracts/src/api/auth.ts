import { z } from "zod";

import { emailField, newPasswordField, passwordField } from "../input/fields";
import { DEFAULT_LANGUAGE, LANGUAGES } from "../rules/languages";
import type { EndpointTable } from "./endpoint";
import { normalizeCro, personalDataFields, userSchema } from "./users";

const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
const sessionSchema = tokenPairSchema.extend({ user: userSchema });
const refreshTokenBodySchema = z.object({ refreshToken: z.string().min(1).max(500) });

const signUpSchema = z
  .object({
    ...personalDataFields,
    password: newPasswordField,
    language: z.enum(LANGUAGES).default(DEFAULT_LANGUAGE),
  })
  .transform(normalizeCro);

const credentialsSchema = z.object({ email: emailField, password: passwordField.min(1) });

export type TokenPair = z.output<typeof tokenPairSchema>;
export type Session = z.output<typeof sessionSchema>;
export type SignUp = z.output<typeof signUpSchema>;
export type Credentials = z.output<typeof credentialsSchema>;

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
    summary: "Exchange a refresh token for a new token pair",
    access: "public",
    body: refreshTokenBodySchema,
    status: 200,
    response: tokenPairSchema,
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
} as const satisfies EndpointTable;
