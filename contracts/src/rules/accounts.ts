/** A session ends this long after its last refresh. */
export const SESSION_LIFETIME_DAYS = 180;
export const MAX_PASSKEYS = 20;

/** The rate limits allow 25 guesses an hour per account, which is too many for 6 digits. */
export const EMAIL_CODE_LENGTH = 8;
export const EMAIL_CODE_LIFETIME_MINUTES = 30;

export type EmailCodePurpose = "email_confirmation" | "password_reset" | "account_deletion";
