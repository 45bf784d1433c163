import { z } from 'zod';

import { accountSettingsSchema } from './accounts/accountSettings';

export const DWD_LIVE_URL = 'https://opendata.dwd.de/climate_environment/CDC/';
export const PVGIS_LIVE_URL = 'https://re.jrc.ec.europa.eu/api/v5_3/';

const baseUrlSchema = z
  .url({ protocol: /^https?$/ })
  .transform(url => (url.endsWith('/') ? url : `${url}/`));

const addressListSchema = z
  .string()
  .transform(list => list.split(',').map(address => address.trim()))
  .pipe(
    z.array(
      z.union(
        [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
        'expected IP addresses or CIDR ranges',
      ),
    ),
  );

const settingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: addressListSchema.optional(),
  REQUESTS_PER_MINUTE: z.coerce.number().int().positive().optional(),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  DWD_BASE_URL: baseUrlSchema.default(DWD_LIVE_URL),
  PVGIS_BASE_URL: baseUrlSchema.default(PVGIS_LIVE_URL),
  ...accountSettingsSchema.shape,
});

type Settings = z.output<typeof settingsSchema>;

/** Throws one error that names every missing or invalid setting. */
export const parseSettings = (
  environment: Record<string, string | undefined>,
): Settings => {
  const values = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value?.trim()),
  );
  const result = settingsSchema.safeParse(values);
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in values
      ? `The setting ${name} is invalid: ${message}.`
      : `The setting ${name} is missing.`;
  });
  throw new Error(problems.join('\n'));
};
