import { number, object, string, ValidationError, type InferType } from 'yup';

function createUrlSchema(...protocols: string[]) {
  return string().test(
    'url',
    `\${path} must be a URL that starts with ${protocols.map(name => `${name}://`).join(' or ')}`,
    value => !value || protocols.some(name => URL.parse(value)?.protocol === `${name}:`),
  );
}

function createCountSchema() {
  return number().typeError('${path} must be a number').integer().min(0);
}

const configSchema = object({
  DATABASE_URL: createUrlSchema('postgres', 'postgresql').required(),
  SMTP_URL: createUrlSchema('smtp', 'smtps').required(),
  MAIL_FROM: string().required().matches(/@/, '${path} must contain an e-mail address'),
  FILES_DIR: string().required(),
  PORT: createCountSchema().max(65_535).default(3000),
  HOST: string().default('127.0.0.1'),
  REGISTER_URL: createUrlSchema('http', 'https').default(
    'https://www.uid-wse.admin.ch/V5.0/PublicServices.svc',
  ),
  PROCESS_ROLE: string().oneOf(['all', 'api', 'worker']).default('all'),
  TRUSTED_PROXY_COUNT: createCountSchema().default(0),
  LOG_LEVEL: string().oneOf(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Config = InferType<typeof configSchema>;

export class ConfigError extends Error {}

/** Throws a ConfigError that lists every invalid variable. */
export function readConfig(environment: NodeJS.ProcessEnv): Config {
  // An empty variable counts as unset. An empty HOST would otherwise listen on every interface.
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  try {
    return configSchema.validateSync(variables, { abortEarly: false, stripUnknown: true });
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    throw new ConfigError(`Invalid settings: ${error.errors.join('; ')}.`);
  }
}
