import { endpoints, type Session } from "@meumocho/contracts";

import type { TokenStorage } from "@/services/types";
import { getCurrentLink, setDeferredLink } from "@/stores/deferredLinkStore";
import { resetPushRegistration } from "@/stores/pushStore";
import { finishReauthentication, requestReauthentication } from "@/stores/reauthenticationStore";
import { setSessionUser, updateSessionUser } from "@/stores/sessionStore";
import { setSignOutReason } from "@/stores/signOutReasonStore";

import { ApiError, hasErrorCode } from "./ApiError";
import type { HttpClient } from "./httpClient";
import { enqueueRevocation, flushRevocationQueue } from "./sessionRevocation";

type AuthorizedCall<Result> = (headers: { authorization: string }) => Promise<Result>;

export interface SessionManager {
  /** Stores the response of a sign-in or sign-up endpoint, which switches the route guards. */
  startSession(session: Session): Promise<void>;
  /** Works offline: the revocation request is queued and sent in the background. */
  signOut(): Promise<void>;
  /** Never rejects. A sign-out that cannot be sent stays queued for the next call. */
  sendQueuedSignOuts(): Promise<void>;
  /** Runs `call` with the access token, and again after a token refresh or a password check. */
  runAuthorized<Result>(call: AuthorizedCall<Result>): Promise<Result>;
}

/** Replaced on sign-out, so a call can tell by identity that its session has ended. */
interface SessionTokens {
  accessToken?: string;
  pendingRefresh?: Promise<void>;
}

interface SessionDependencies {
  httpClient: HttpClient;
  tokenStorage: TokenStorage;
  clearAccountData(): Promise<void>;
}

export function createSessionManager({
  httpClient,
  tokenStorage,
  clearAccountData,
}: SessionDependencies): SessionManager {
  let activeTokens: SessionTokens = {};

  function assertActive(tokens: SessionTokens): void {
    if (tokens !== activeTokens) throw new ApiError("cancelled");
  }

  function sendQueuedSignOuts(): Promise<void> {
    return flushRevocationQueue(tokenStorage, httpClient).catch(() => undefined);
  }

  async function startSession({ accessToken, refreshToken, user }: Session): Promise<void> {
    activeTokens = { accessToken };
    await tokenStorage.setRefreshToken(refreshToken);
    // A password reset replaces the session, and the server deletes the previous one's device.
    resetPushRegistration();
    setSessionUser(user);
    void sendQueuedSignOuts();
  }

  async function endSession(): Promise<void> {
    activeTokens = {};
    finishReauthentication(false);
    await Promise.all([tokenStorage.clearRefreshToken(), clearAccountData()]);
  }

  async function endRevokedSession(): Promise<void> {
    const currentLink = getCurrentLink();
    await endSession();
    setSignOutReason("sessionEnded");
    setDeferredLink(currentLink);
  }

  async function endDeletedAccountSession(): Promise<void> {
    await endSession();
    setSignOutReason("accountDeleted");
  }

  async function signOut(): Promise<void> {
    const refreshToken = await tokenStorage.getRefreshToken();
    if (refreshToken !== null) await enqueueRevocation(tokenStorage, refreshToken);
    await endSession();
    void sendQueuedSignOuts();
  }

  async function exchangeRefreshToken(tokens: SessionTokens): Promise<void> {
    try {
      const refreshToken = await tokenStorage.getRefreshToken();
      if (refreshToken === null) throw new ApiError("invalid_refresh_token");
      const session = await httpClient.sendRequest(endpoints.refreshSession, {
        body: { refreshToken },
      });
      assertActive(tokens);
      await tokenStorage.setRefreshToken(session.refreshToken);
      tokens.accessToken = session.accessToken;
      updateSessionUser(session.user);
    } catch (error) {
      assertActive(tokens);
      // Only `invalid_refresh_token` signs out. After a timeout or a 5xx the token may be valid.
      if (hasErrorCode(error, "invalid_refresh_token")) {
        await (error.problem?.isAccountDeleted ? endDeletedAccountSession() : endRevokedSession());
      }
      throw error;
    }
  }

  /** Concurrent callers share one exchange, because a refresh token rotates on use. */
  function refreshTokens(tokens: SessionTokens): Promise<void> {
    tokens.pendingRefresh ??= exchangeRefreshToken(tokens).finally(() => {
      tokens.pendingRefresh = undefined;
    });
    return tokens.pendingRefresh;
  }

  /** Discards the outcome of a call that outlives its session. */
  function runOnce<Result>(tokens: SessionTokens, call: AuthorizedCall<Result>): Promise<Result> {
    assertActive(tokens);
    const headers = { authorization: `Bearer ${tokens.accessToken}` };
    return call(headers).finally(() => assertActive(tokens));
  }

  async function runWithRefresh<Result>(
    tokens: SessionTokens,
    call: AuthorizedCall<Result>,
  ): Promise<Result> {
    if (tokens.accessToken === undefined) await refreshTokens(tokens);
    const sentAccessToken = tokens.accessToken;
    try {
      return await runOnce(tokens, call);
    } catch (error) {
      if (!hasErrorCode(error, "unauthenticated")) throw error;
      if (tokens.accessToken === sentAccessToken) await refreshTokens(tokens);
      return runOnce(tokens, call);
    }
  }

  async function runAuthorized<Result>(call: AuthorizedCall<Result>): Promise<Result> {
    const tokens = activeTokens;
    try {
      return await runWithRefresh(tokens, call);
    } catch (error) {
      if (!hasErrorCode(error, "reauthentication_required")) throw error;
      const isConfirmed = await requestReauthentication();
      if (!isConfirmed) throw error;
      return runWithRefresh(tokens, call);
    }
  }

  return { startSession, signOut, sendQueuedSignOuts, runAuthorized };
}
