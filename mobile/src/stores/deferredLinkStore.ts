import { createMemoryStore } from "@/storage/persistedStore";

import { selectActiveRole, useSessionStore } from "./sessionStore";

const APP_SCHEME_PATTERN = /^meumocho:\/*/;
/** Any path except the root and the routes that open without an active role. */
const GUARDED_PATH_PATTERN = /^\/(?!sign-in|sign-up|reset-password|role-choice|legal)\w/;

interface Link {
  path: string;
  /** When set, the link opens for no other user. */
  userId?: string;
}

const useLinkStore = createMemoryStore<{ currentLink?: Link; deferredLink?: Link }>({});

function getUserId(): string | undefined {
  return useSessionStore.getState().user?.id;
}

export function setCurrentPath(path: string): void {
  useLinkStore.setState({ currentLink: { path, userId: getUserId() } });
}

/** The screen that the signed-in user has open. */
export function getCurrentLink(): Link | undefined {
  return useLinkStore.getState().currentLink;
}

export function setDeferredLink(deferredLink: Link | undefined): void {
  useLinkStore.setState({ deferredLink });
}

/** Keeps the path of `url` if the route guards are about to refuse it. */
export function deferLinkUntilSignIn(url: string): void {
  const path = url.replace(APP_SCHEME_PATTERN, "/");
  const hasRole = selectActiveRole(useSessionStore.getState()) !== null;
  if (!hasRole && GUARDED_PATH_PATTERN.test(path)) setDeferredLink({ path });
}

export function consumeDeferredPath(): string | undefined {
  const { path, userId } = useLinkStore.getState().deferredLink ?? {};
  setDeferredLink(undefined);
  return userId === undefined || userId === getUserId() ? path : undefined;
}
