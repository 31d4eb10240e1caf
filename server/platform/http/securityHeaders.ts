import type { HelmetOptions } from 'helmet';
import type { Settings } from '../settings';

const SELF = "'self'";

export function securityHeaders({ publicUrl, googleMapsKey }: Settings): HelmetOptions {
  const secure = publicUrl.startsWith('https:');
  const forMap = (...sources: string[]): string[] => (googleMapsKey ? sources : []);
  const google = forMap('https://*.googleapis.com', 'https://*.gstatic.com');
  return {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        scriptSrc: [SELF, ...forMap('https://maps.googleapis.com', 'https://maps.gstatic.com')],
        // react-native-web writes its styles into the page as it runs.
        styleSrc: [SELF, "'unsafe-inline'", ...google],
        imgSrc: [SELF, 'data:', 'blob:', ...google],
        fontSrc: [SELF, ...google],
        connectSrc: [
          SELF,
          publicUrl.replace(/^http/, 'ws'),
          ...google,
          ...forMap('data:', 'blob:'),
        ],
        workerSrc: [SELF, ...forMap('blob:')],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: [SELF],
        frameAncestors: ["'none'"],
      },
    },
    // Browsers ignore this header over plain HTTP, and log an error.
    crossOriginOpenerPolicy: secure,
    // Google checks a map key against the page's origin.
    referrerPolicy: { policy: 'strict-origin' },
    strictTransportSecurity: secure,
  };
}
