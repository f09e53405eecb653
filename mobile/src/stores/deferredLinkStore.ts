import { createMemoryStore } from "./persistedStore";
import { selectActiveRole, useSessionStore } from "./sessionStore";

const APP_SCHEME_PATTERN = /^meumocho:\/*/;
/** Any path except the root and the routes that open without an active role. */
const GUARDED_PATH_PATTERN = /^\/(?!sign-in|sign-up|reset-password|role-choice|legal)\w/;

const useDeferredLinkStore = createMemoryStore<{ path: string | null }>({ path: null });

/** Keeps the path of `url` if the route guards are about to refuse it. */
export function deferLinkUntilSignIn(url: string): void {
  const path = url.replace(APP_SCHEME_PATTERN, "/");
  const hasRole = selectActiveRole(useSessionStore.getState()) !== null;
  if (!hasRole && GUARDED_PATH_PATTERN.test(path)) useDeferredLinkStore.setState({ path });
}

export function consumeDeferredLink(): string | null {
  const { path } = useDeferredLinkStore.getState();
  useDeferredLinkStore.setState({ path: null });
  return path;
}
