import Constants from 'expo-constants';

import type { Credentials } from '../domain/account';

// Expo inlines each EXPO_PUBLIC_ variable when it bundles the app. docs/deployment.md describes them.

export const APP_VERSION = Constants.expoConfig?.version ?? 'unknown';

export const GOOGLE_MAPS_API_KEY = process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY;

export const SENTRY_DSN = process.env.EXPO_PUBLIC_SENTRY_DSN;

/** Returns `null` unless the build has all four values. */
export function findDemoCredentials(): Credentials | null {
  const serverUrl = process.env.EXPO_PUBLIC_DEMO_SERVER_URL;
  const databaseName = process.env.EXPO_PUBLIC_DEMO_DATABASE;
  const login = process.env.EXPO_PUBLIC_DEMO_LOGIN;
  const password = process.env.EXPO_PUBLIC_DEMO_PASSWORD;
  return serverUrl && databaseName && login && password ? { serverUrl, databaseName, login, password } : null;
}
