import {resolve} from 'node:path';
import {z} from 'zod';

export const APP_REDIRECT_URI = 'noonmark://auth';

type Environment = Record<string, string | undefined>;

/** An abstract class, so that the type is also the injection token. */
export abstract class ServerConfig {
  abstract readonly isProduction: boolean;
  abstract readonly databaseUrl: string;
  abstract readonly port: number;
  abstract readonly publicUrl: string;
  abstract readonly jwtSecret: string;
  abstract readonly mediaDirectory: string;
  abstract readonly redirectUris: string[];
  abstract readonly rateLimitPerMinute: number;
  /** A number of proxy hops, or a comma-separated list of proxy addresses and subnets. */
  abstract readonly trustProxy: number | string;
}

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.url({protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL'}),
});

const environmentSchema = databaseEnvironmentSchema
  .extend({
    NODE_ENV: z.string().optional(),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    PUBLIC_URL: z.url({protocol: /^https?$/}).transform(url => url.replace(/\/+$/, '')),
    JWT_SECRET: z.string().min(32),
    MEDIA_DIRECTORY: z.string().min(1),
    AUTH_REDIRECT_URIS: z
      .string()
      .default(APP_REDIRECT_URI)
      .transform(uris => uris.split(',').map(uri => uri.trim()))
      .pipe(z.array(z.url())),
    AUTH_RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(1).default(10),
    TRUST_PROXY: z
      .union([z.coerce.number().int().min(0), z.stringbool().transform(Number), z.string()])
      .default('loopback'),
  })
  .refine(
    ({NODE_ENV, PUBLIC_URL}) => NODE_ENV !== 'production' || PUBLIC_URL.startsWith('https:'),
    {
      path: ['PUBLIC_URL'],
      message: 'must be an https URL when NODE_ENV is production',
    },
  );

function parseEnvironment<Variables>(
  schema: z.ZodType<Variables>,
  environment: Environment,
): Variables {
  const result = schema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}

export function parseServerConfig(environment: Environment): ServerConfig {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    isProduction: variables.NODE_ENV === 'production',
    databaseUrl: variables.DATABASE_URL,
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL,
    jwtSecret: variables.JWT_SECRET,
    mediaDirectory: resolve(variables.MEDIA_DIRECTORY),
    redirectUris: variables.AUTH_REDIRECT_URIS,
    rateLimitPerMinute: variables.AUTH_RATE_LIMIT_PER_MINUTE,
    trustProxy: variables.TRUST_PROXY,
  };
}
