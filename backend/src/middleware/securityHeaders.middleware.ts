import type { RequestHandler } from 'express';
import { contentSecurityPolicy, strictTransportSecurity, xContentTypeOptions } from 'helmet';

/** The headers that protect JSON and images. Helmet's others only affect pages. */
export const dataSecurityHeaders: RequestHandler[] = [
  contentSecurityPolicy({
    useDefaults: false,
    directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
  }),
  strictTransportSecurity(),
  xContentTypeOptions(),
];
