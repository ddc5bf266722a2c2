import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

/** expo-notifications adds the push entitlement, which local notifications do not need. */
function removePushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
}

/** Adds a company's own settings, read from the environment, to app.json. docs/deployment.md lists them. */
export default function createAppConfig({ config }: ConfigContext): ExpoConfig {
  const applicationId = process.env.APPLICATION_ID || 'com.example.fieldservice';
  const plugins: NonNullable<ExpoConfig['plugins']> = [
    ...(config.plugins ?? []),
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY }],
  ];

  // This plugin uploads source maps, and fails a release build that has no Sentry project.
  if (process.env.SENTRY_PROJECT) {
    plugins.push([
      '@sentry/react-native/expo',
      { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT, url: process.env.SENTRY_URL },
    ]);
  }

  return removePushEntitlement({
    ...(config as ExpoConfig),
    ios: { ...config.ios, bundleIdentifier: applicationId },
    android: { ...config.android, package: applicationId },
    extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
    plugins,
  });
}
