import {
  SHARED_OFFICE_PATH_PREFIX,
  type EndpointResponse,
  type Endpoints,
} from "@meumocho/contracts";

import type { Config } from "../../config";

const APPLICATION_ID = "br.com.meumocho.app";

/** The COSE identifiers of ES256 and RS256. */
export const SUPPORTED_ALGORITHM_IDS = [-7, -257];

/** iOS reports the domain's web origin. Android reports the hash of the app's signing certificate. */
export function getAllowedOrigins(config: Config): string[] {
  const androidOrigins = config.ANDROID_CERTIFICATE_FINGERPRINTS.map((fingerprint) => {
    const certificateHash = Buffer.from(fingerprint.replaceAll(":", ""), "hex");
    return `android:apk-key-hash:${certificateHash.toString("base64url")}`;
  });
  return [config.PASSKEY_ORIGIN ?? `https://${config.PASSKEY_DOMAIN}`, ...androidOrigins];
}

export function buildAppleAppSiteAssociation(
  config: Config,
): EndpointResponse<Endpoints["getAppleAppSiteAssociation"]> {
  const appIds = [`${config.APPLE_TEAM_ID}.${APPLICATION_ID}`];
  const components = [{ "/": `${SHARED_OFFICE_PATH_PREFIX}*` }];
  return {
    webcredentials: { apps: appIds },
    applinks: { details: [{ appIDs: appIds, components }] },
  };
}

export function buildAndroidAssetLinks(
  config: Config,
): EndpointResponse<Endpoints["getAndroidAssetLinks"]> {
  return [
    {
      relation: [
        "delegate_permission/common.handle_all_urls",
        "delegate_permission/common.get_login_creds",
      ],
      target: {
        namespace: "android_app",
        package_name: APPLICATION_ID,
        sha256_cert_fingerprints: config.ANDROID_CERTIFICATE_FINGERPRINTS,
      },
    },
  ];
}
