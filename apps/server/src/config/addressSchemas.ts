import { z } from 'zod';

const LOOPBACK_HOST = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

function isLocalAddress(url: URL): boolean {
  // pg and nodemailer also read a `host` parameter. For pg, a path names a Unix socket's directory.
  const hosts = [url.hostname, ...url.searchParams.getAll('host')].filter((host) => host !== '');
  return hosts.length > 0 && hosts.every((host) => LOOPBACK_HOST.test(host) || host.startsWith('/'));
}

function createAddressSchema(
  schemes: string[],
  tlsRequirement: string,
  usesTls: (url: URL) => boolean,
): z.ZodURL {
  return z
    .url({
      protocol: new RegExp(`^(${schemes.join('|')})$`),
      abort: true,
      error: ({ input }) => (input ? `must be a URL with the scheme ${schemes.join(' or ')}` : undefined),
    })
    .refine(
      (address) => isLocalAddress(new URL(address)) || usesTls(new URL(address)),
      `must use ${tlsRequirement} unless its host is loopback`,
    );
}

export const databaseUrlSchema = createAddressSchema(
  ['postgres', 'postgresql'],
  'sslmode=verify-full',
  // pg verifies the certificate in all three modes.
  (url) => ['require', 'verify-ca', 'verify-full'].includes(url.searchParams.get('sslmode') ?? ''),
);

export const smtpUrlSchema = createAddressSchema(
  ['smtps', 'smtp'],
  'smtps or requireTLS=true',
  (url) => url.protocol === 'smtps:' || url.searchParams.get('requireTLS') === 'true',
);

export const httpUrlSchema = createAddressSchema(
  ['https', 'http'],
  'https',
  (url) => url.protocol === 'https:',
);

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

export const proxyListSchema = z
  .string()
  .transform((list) => list.split(',').map((address) => address.trim()))
  .refine(
    (addresses) =>
      addresses.every((address) => proxyAddressSchema.safeParse(address).success && !address.endsWith('/0')),
    'must list IP addresses or CIDR ranges other than /0, separated by commas',
  );
