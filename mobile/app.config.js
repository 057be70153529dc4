import systemText from './locales/system/en.json' with { type: 'json' };
import { colors } from './styles/theme.js';

const { env } = process;
const applicationId = env.APPLICATION_ID ?? 'app.manita';
const defaultRedirectUri = `${applicationId}:/oauthredirect`;

const google = {
  ios: {
    clientId: env.GOOGLE_IOS_CLIENT_ID,
    redirectUri: env.GOOGLE_IOS_REDIRECT_URI ?? defaultRedirectUri,
  },
  android: {
    clientId: env.GOOGLE_ANDROID_CLIENT_ID,
    redirectUri: env.GOOGLE_ANDROID_REDIRECT_URI ?? defaultRedirectUri,
  },
};
const redirectSchemes = Object.values(google).map(({ redirectUri }) => redirectUri.split(':')[0]);

/** `appDirectory` is the path of this directory from the Expo project that uses the config. */
export function buildAppConfig(appDirectory) {
  return {
    name: 'Manita',
    slug: 'manita',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    scheme: [...new Set(['manita', ...redirectSchemes])],
    updates: { enabled: false },
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    backgroundColor: colors.page,
    icon: `${appDirectory}/assets/icon.png`,
    locales: {
      en: `${appDirectory}/locales/system/en.json`,
      es: `${appDirectory}/locales/system/es.json`,
    },
    ios: {
      bundleIdentifier: applicationId,
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true, ...systemText.ios },
    },
    android: {
      package: applicationId,
      // A backup would copy cached chats and the ledger off the device.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${appDirectory}/assets/adaptive-icon.png`,
        backgroundColor: colors.navy,
      },
      // Library manifests and the project template add these. The app uses none of them.
      blockedPermissions: [
        'android.permission.ACCESS_FINE_LOCATION',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
        'android.permission.VIBRATE',
      ],
    },
    plugins: [
      ['expo-image-picker', { cameraPermission: false, microphonePermission: false }],
      ['expo-localization', { supportedLocales: ['en', 'es'] }],
      [
        'expo-location',
        {
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        { image: `${appDirectory}/assets/logo.png`, imageWidth: 140, backgroundColor: colors.navy },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_API_KEY }],
      // Uploads source maps, and would fail a release build that has no token.
      ...(env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
    ],
    extra: { apiUrl: env.API_URL?.replace(/\/$/, ''), sentryDsn: env.SENTRY_DSN, google },
  };
}

export default buildAppConfig('.');
