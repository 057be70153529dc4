import { z } from 'zod';

const settingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .describe('a PostgreSQL URL, such as postgres://user:password@host:5432/manita'),
  GOOGLE_CLIENT_IDS: z
    .string()
    .regex(/[^\s,]/)
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .describe("the app's Google OAuth client ids, separated by commas"),
  HOST: z.string().default('0.0.0.0').describe('the address to listen on'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000).describe('a port number'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(3).default(10).describe('an integer from 3'),
  TRUSTED_PROXY_COUNT: z.coerce
    .number()
    .int()
    .min(0)
    .default(0)
    .describe('the number of reverse proxies in front of the server'),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info')
    .describe('debug, info, warn, error or silent'),
});

/** Reads settings from the environment. Exits with a line for each missing or invalid one. */
export function readSettings(names = Object.keys(settingsSchema.shape)) {
  const schema = settingsSchema.pick(Object.fromEntries(names.map((name) => [name, true])));
  const values = Object.fromEntries(names.map((name) => [name, process.env[name] || undefined]));
  const result = schema.safeParse(values);
  if (result.success) return result.data;

  for (const { path } of result.error.issues) {
    const [name] = path;
    const problem = values[name] === undefined ? 'is missing' : 'is invalid';
    console.error(`${name} ${problem}: expected ${schema.shape[name].description}.`);
  }
  process.exit(1);
}
