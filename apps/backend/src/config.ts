import { z } from "zod";

const BYTES_PER_GB = 1e9;

const originSchema = z
  .string()
  .refine(
    (origin) => URL.canParse(origin) && new URL(origin).origin === origin,
    "must be origins such as https://example.com",
  );

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: "must be a postgres:// address" }),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  ALLOWED_ORIGINS: z
    .string()
    .transform((origins) => origins.split(",").map((origin) => origin.trim()))
    .pipe(z.array(originSchema))
    .default([]),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("info"),
  REGISTRATION_OPEN: z.stringbool().default(true),
  ACCOUNT_QUOTA_GB: z.coerce.number().positive().default(20),
  UPLOADS_PER_MINUTE: z.coerce.number().int().positive().default(600),
  SIGN_INS_PER_ADDRESS: z.coerce.number().int().positive().default(100),
  PASSWORD_WORKER_COUNT: z.coerce.number().int().positive().default(2),
  PHOTO_DIRECTORY: z.string().default("./data/photos"),
});

const s3EnvironmentSchema = z.object({
  S3_BUCKET: z.string(),
  S3_ENDPOINT: z.url({ protocol: /^https?$/ }).optional(),
  S3_REGION: z.string().default("us-east-1"),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
});

export class ConfigError extends Error {}

/** The message names each invalid variable but not its value, which may be a secret. */
function parseVariables<Output>(
  schema: z.ZodType<Output>,
  variables: Record<string, unknown>,
): Output {
  const result = schema.safeParse(variables);
  if (!result.success)
    throw new ConfigError(`invalid configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}

function parseS3Config(variables: Record<string, unknown>) {
  // Any S3 variable selects S3, so that an incomplete setup cannot store photos on disk unnoticed.
  if (!Object.keys(s3EnvironmentSchema.shape).some((name) => name in variables)) return undefined;
  const s3 = parseVariables(s3EnvironmentSchema, variables);
  return {
    bucket: s3.S3_BUCKET,
    endpoint: s3.S3_ENDPOINT,
    region: s3.S3_REGION,
    credentials: { accessKeyId: s3.S3_ACCESS_KEY_ID, secretAccessKey: s3.S3_SECRET_ACCESS_KEY },
  };
}

/** An empty variable counts as unset. */
export function parseConfig(environment: NodeJS.ProcessEnv) {
  const setVariables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const variables = parseVariables(environmentSchema, setVariables);
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    allowedOrigins: variables.ALLOWED_ORIGINS,
    logLevel: variables.LOG_LEVEL,
    isRegistrationOpen: variables.REGISTRATION_OPEN,
    accountQuotaBytes: Math.floor(variables.ACCOUNT_QUOTA_GB * BYTES_PER_GB),
    uploadsPerMinute: variables.UPLOADS_PER_MINUTE,
    signInsPerAddress: variables.SIGN_INS_PER_ADDRESS,
    passwordWorkerCount: variables.PASSWORD_WORKER_COUNT,
    photoDirectory: variables.PHOTO_DIRECTORY,
    s3: parseS3Config(setVariables),
  };
}

export type Config = ReturnType<typeof parseConfig>;
export type S3Config = NonNullable<Config["s3"]>;
