import { SHARED_OFFICE_PATH_PREFIX } from "@meumocho/contracts";

import { deferLinkUntilSignIn } from "@/stores/deferredLinkStore";

/** Matches the whole URL, so that a query such as `?fbclid=…` is dropped. */
const SHARED_OFFICE_URL_PATTERN = new RegExp(
  `^https?://[^/]+${SHARED_OFFICE_PATH_PREFIX}([\\w-]*).*`,
);

export function redirectSystemPath({ path }: { path: string }): string {
  const url = path.replace(SHARED_OFFICE_URL_PATTERN, "meumocho://offices/$1");
  deferLinkUntilSignIn(url);
  return url;
}
