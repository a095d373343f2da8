import type { IncomingHttpHeaders } from 'node:http';

const LOCAL_ORIGIN_PATTERN = /^https?:\/\/(?:localhost|127\.0\.0\.1|\[::1\])(?::\d+)?$/;

/**
 * Whether a request comes from this computer's own pages or tools. Any website can make a browser
 * call a loopback port: `Origin` reveals such a call, and `Host` reveals DNS rebinding.
 */
export function isLocalRequest({ host, origin }: IncomingHttpHeaders): boolean {
  const isLocalOrigin = origin === undefined || LOCAL_ORIGIN_PATTERN.test(origin);
  return isLocalOrigin && LOCAL_ORIGIN_PATTERN.test(`http://${host}`);
}
