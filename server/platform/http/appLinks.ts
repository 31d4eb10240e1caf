import { APP_ROOT, screenUrl } from '@salver/core/screens';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { readEnvironment, type Environment } from '../environment';

/** Identifies the phone apps that may open this server's links. */
export interface AppLinkSettings {
  appId: string;
  iosTeamId?: string;
  androidFingerprints?: string[];
}

const SHA_256_FINGERPRINT = /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/;

export function readAppLinkSettings(environment: Environment): AppLinkSettings {
  const values = readEnvironment(environment, {
    SALVER_APP_ID: z
      .string()
      .regex(/^\w+(\.\w+)+$/)
      .default('app.salver')
      .describe('the identifier that the phone apps are built with, such as com.example.salver'),
    IOS_TEAM_ID: z
      .string()
      .regex(/^[0-9A-Z]{10}$/)
      .optional()
      .describe('the 10-character id of the Apple team that signs the iOS app'),
    ANDROID_CERT_FINGERPRINTS: z
      .string()
      .transform((list) => list.split(',').map((entry) => entry.trim().toUpperCase()))
      .pipe(z.array(z.string().regex(SHA_256_FINGERPRINT)))
      .optional()
      .describe(
        "the SHA-256 fingerprints of the Android app's certificates (AB:CD:...), comma-separated",
      ),
  });
  return {
    appId: values.SALVER_APP_ID,
    iosTeamId: values.IOS_TEAM_ID,
    androidFingerprints: values.ANDROID_CERT_FINGERPRINTS,
  };
}

/** Serves the files with which iOS verifies universal links, and Android verifies App Links. */
export function serveAppLinks(
  app: FastifyInstance,
  { appId, iosTeamId, androidFingerprints }: AppLinkSettings,
): void {
  if (iosTeamId) {
    const components = [
      // The web app's sign-in must return to the browser that holds its PKCE verifier.
      { '/': screenUrl('SignIn'), exclude: true },
      { '/': `/${APP_ROOT}/*` },
    ];
    app.get('/.well-known/apple-app-site-association', () => ({
      applinks: { details: [{ appIDs: [`${iosTeamId}.${appId}`], components }] },
    }));
  }
  if (androidFingerprints) {
    app.get('/.well-known/assetlinks.json', () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: appId,
          sha256_cert_fingerprints: androidFingerprints,
        },
      },
    ]);
  }
}
