import { z } from "zod";

import { allowBlank, createLineField } from "../input/fields";
import { sessionSchema, signUpProfileFields } from "./auth";
import {
  createPageSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from "./common";
import type { EndpointTable } from "./endpoint";
import { normalizeCro } from "./users";

// Each WebAuthn ceremony is two calls. The first returns options, which the app passes unchanged
// to the platform. The second takes the platform's answer as `credential`.

const webAuthnJsonSchema = z.record(z.string(), z.unknown());

const assertionSchema = z.object({ credential: webAuthnJsonSchema });

const newPasskeySchema = z.object({
  credential: webAuthnJsonSchema,
  /** The passkey's label in the list, such as `iPhone 15`. */
  deviceName: allowBlank(createLineField(80)).optional(),
});

const passkeySignUpSchema = newPasskeySchema.extend(signUpProfileFields).transform(normalizeCro);

const passkeySchema = z.object({
  id: idSchema,
  deviceName: z.string().nullable(),
  createdAt: instantSchema,
  lastUsedAt: instantSchema.nullable(),
});

export type WebAuthnJson = z.output<typeof webAuthnJsonSchema>;
export type NewPasskey = z.output<typeof newPasskeySchema>;
export type PasskeySignUp = z.output<typeof passkeySignUpSchema>;
export type Passkey = z.output<typeof passkeySchema>;

export const passkeyEndpoints = {
  createPasskeySignUpOptions: {
    method: "post",
    path: "/auth/passkey/signup/options",
    summary: "Validate a sign-up form and start creating its passkey",
    access: "public",
    body: z.object(signUpProfileFields).transform(normalizeCro),
    status: 200,
    response: webAuthnJsonSchema,
  },
  signUpWithPasskey: {
    method: "post",
    path: "/auth/passkey/signup",
    summary: "Create an account with a passkey and no password",
    access: "public",
    body: passkeySignUpSchema,
    status: 201,
    response: sessionSchema,
  },
  createPasskeyLoginOptions: {
    method: "post",
    path: "/auth/passkey/login/options",
    summary: "Start a passkey login",
    access: "public",
    status: 200,
    response: webAuthnJsonSchema,
  },
  logInWithPasskey: {
    method: "post",
    path: "/auth/passkey/login",
    summary: "Start a session with a passkey",
    access: "public",
    body: assertionSchema,
    status: 200,
    response: sessionSchema,
  },
  createPasskeyReauthenticationOptions: {
    method: "post",
    path: "/auth/passkey/reauthenticate/options",
    summary: "Start a check of one of the user's passkeys",
    access: "user",
    status: 200,
    response: webAuthnJsonSchema,
  },
  reauthenticateWithPasskey: {
    method: "post",
    path: "/auth/passkey/reauthenticate",
    summary: "Confirm a passkey, for calls that need recent authentication",
    access: "user",
    body: assertionSchema,
    status: 204,
  },
  createPasskeyRegistrationOptions: {
    method: "post",
    path: "/me/passkeys/options",
    summary: "Start adding a passkey",
    access: "user",
    requiresRecentAuthentication: true,
    status: 200,
    response: webAuthnJsonSchema,
  },
  addPasskey: {
    method: "post",
    path: "/me/passkeys",
    summary: "Add a passkey",
    access: "user",
    requiresRecentAuthentication: true,
    body: newPasskeySchema,
    status: 201,
    response: passkeySchema,
  },
  listPasskeys: {
    method: "get",
    path: "/me/passkeys",
    summary: "List the user's passkeys, oldest first",
    access: "user",
    query: pageQuerySchema,
    status: 200,
    response: createPageSchema(passkeySchema),
  },
  removePasskey: {
    method: "delete",
    path: "/me/passkeys/:id",
    summary: "Remove a passkey, unless it is the account's last credential",
    access: "user",
    requiresRecentAuthentication: true,
    params: idParamsSchema,
    status: 204,
  },
  getAppleAppSiteAssociation: {
    method: "get",
    path: "/.well-known/apple-app-site-association",
    summary: "Allow the iOS app to use this domain's passkeys and to open its office links",
    access: "public",
    status: 200,
    response: z.object({
      webcredentials: z.object({ apps: z.array(z.string()) }),
      applinks: z.object({
        details: z.array(
          z.object({
            appIDs: z.array(z.string()),
            components: z.array(z.object({ "/": z.string() })),
          }),
        ),
      }),
    }),
  },
  getAndroidAssetLinks: {
    method: "get",
    path: "/.well-known/assetlinks.json",
    summary: "Allow the Android app to use this domain's passkeys and to open its office links",
    access: "public",
    status: 200,
    response: z.array(
      z.object({
        relation: z.array(z.string()),
        target: z.object({
          namespace: z.string(),
          package_name: z.string(),
          sha256_cert_fingerprints: z.array(z.string()),
        }),
      }),
    ),
  },
} as const satisfies EndpointTable;
