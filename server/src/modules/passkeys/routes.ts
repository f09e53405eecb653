import { endpoints } from "@meumocho/contracts";

import { defineRoute } from "../../http/route";
import {
  createLoginOptions,
  createReauthenticationOptions,
  createRegistrationOptions,
  createSignUpOptions,
} from "./options";
import { addPasskey, removePasskey } from "./passkeyChanges";
import { logInWithPasskey, reauthenticateWithPasskey, signUpWithPasskey } from "./passkeyLogin";
import { listPasskeys } from "./passkeyRows";
import { buildAndroidAssetLinks, buildAppleAppSiteAssociation } from "./relyingParty";

export const passkeyRoutes = [
  defineRoute(endpoints.createPasskeySignUpOptions, (dependencies, { body }) =>
    createSignUpOptions(dependencies, body),
  ),
  defineRoute(endpoints.signUpWithPasskey, (dependencies, { body }) =>
    signUpWithPasskey(dependencies, body),
  ),
  defineRoute(endpoints.createPasskeyLoginOptions, createLoginOptions),
  defineRoute(endpoints.logInWithPasskey, (dependencies, { body }) =>
    logInWithPasskey(dependencies, body.credential),
  ),
  defineRoute(endpoints.createPasskeyReauthenticationOptions, (dependencies, { user }) =>
    createReauthenticationOptions(dependencies, user),
  ),
  defineRoute(endpoints.reauthenticateWithPasskey, (dependencies, { user, body }) =>
    reauthenticateWithPasskey(dependencies, user, body.credential),
  ),
  defineRoute(endpoints.createPasskeyRegistrationOptions, (dependencies, { user }) =>
    createRegistrationOptions(dependencies, user.id),
  ),
  defineRoute(endpoints.addPasskey, (dependencies, { user, body }) =>
    addPasskey(dependencies, user, body),
  ),
  defineRoute(endpoints.listPasskeys, ({ db }, { user, query }) =>
    listPasskeys(db, user.id, query),
  ),
  defineRoute(endpoints.removePasskey, (dependencies, { user, params }) =>
    removePasskey(dependencies, user, params.id),
  ),
  defineRoute(endpoints.getAppleAppSiteAssociation, async ({ config }) =>
    buildAppleAppSiteAssociation(config),
  ),
  defineRoute(endpoints.getAndroidAssetLinks, async ({ config }) => buildAndroidAssetLinks(config)),
];
