import { z } from "zod";

function createListSetting(itemSchema: z.ZodType<string, string>): z.ZodType<string[], string> {
  return z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(itemSchema));
}

const trustProxySetting = z
  .string()
  .pipe(
    z.union(
      [
        z.string().regex(/^\d+$/).transform(Number),
        createListSetting(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])),
      ],
      "must be the number of reverse proxies (0 for none), or their addresses or CIDR ranges",
    ),
  );

const certificateFingerprintSchema = z
  .string()
  .toUpperCase()
  .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, "must be a SHA-256 fingerprint such as 14:6D:…:E5");

export const portSetting = z.coerce.number().int().min(0).max(65_535);

/** Settings that the application reads, whichever adapters it runs with. */
export const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(1).default(10),
  PORT: portSetting.default(3000),
  AUTH_SECRET: z.string().min(32),
  /**
   * Has no default. Too low a value gives every client the proxy's address, and too high a value
   * lets a client forge its own.
   */
  TRUST_PROXY: trustProxySetting,
  /** 0 disables the limit. High, because mobile carriers put many users behind one address. */
  MAX_REQUESTS_PER_MINUTE_PER_IP: z.coerce.number().int().min(0).default(6000),
  /** The WebAuthn relying party. It must serve this server's /.well-known files. */
  PASSKEY_DOMAIN: z.hostname().toLowerCase(),
  /** Defaults to `https://<PASSKEY_DOMAIN>`, which is the origin that iOS reports. */
  PASSKEY_ORIGIN: z
    .url({ protocol: /^https?$/ })
    .transform((url) => new URL(url).origin)
    .optional(),
  APPLE_TEAM_ID: z.string().regex(/^[0-9A-Z]{10}$/, "must be 10 capital letters or digits"),
  /** The app's number in the App Store, for the link that an outdated iOS app opens. */
  APPLE_APP_ID: z.string().regex(/^\d+$/, "must be digits only").optional(),
  MIN_APP_VERSION: z
    .string()
    .regex(/^\d+\.\d+\.\d+$/, "must be a version such as 1.4.0")
    .default("0.0.0"),
  ANDROID_CERTIFICATE_FINGERPRINTS: createListSetting(certificateFingerprintSchema),
  COMPANY_NAME: z.string(),
  COMPANY_TAX_ID: z.string(),
  COMPANY_ADDRESS: z.string(),
  DATA_PROTECTION_OFFICER_NAME: z.string(),
  SUPPORT_EMAIL: z.email(),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
});

export type Config = z.output<typeof configSchema>;

const PARSE_OPTIONS: z.core.ParseContext<z.core.$ZodIssue> = {
  error: (issue) => (issue.input === undefined ? "is required" : undefined),
};

function omitEmptyVariables(environment: NodeJS.ProcessEnv): object {
  return Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ""));
}

function unwrapSettings<Settings>(result: z.ZodSafeParseResult<Settings>): Settings {
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${issue.path.join(".")}: ${issue.message}`);
  throw new Error(["Invalid configuration:", ...lines].join("\n"));
}

/** Reports every missing or invalid variable at once. An empty variable counts as missing. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  return unwrapSettings(schema.safeParse(omitEmptyVariables(environment), PARSE_OPTIONS));
}

/** `readSettings` for a schema with asynchronous transforms. */
export async function readSettingsAsync<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): Promise<z.output<Schema>> {
  return unwrapSettings(
    await schema.safeParseAsync(omitEmptyVariables(environment), PARSE_OPTIONS),
  );
}
