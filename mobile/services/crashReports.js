import * as Sentry from '@sentry/react-native';
import { pick } from 'es-toolkit';

const EVENT_FIELDS = [
  'event_id',
  'timestamp',
  'level',
  'platform',
  'release',
  'dist',
  'environment',
  'sdk',
  'debug_meta',
];

/** An allow-list. Even an error's message is dropped, because it can quote what someone typed. */
function removePersonalText(event) {
  const exceptions = event.exception?.values ?? [];
  const { os = {}, device = {} } = event.contexts ?? {};
  return {
    ...pick(event, EVENT_FIELDS),
    exception: {
      values: exceptions.map((exception) => pick(exception, ['type', 'stacktrace', 'mechanism'])),
    },
    contexts: { os: pick(os, ['name', 'version']), device: pick(device, ['family', 'model']) },
  };
}

export function startCrashReports(options) {
  if (!options.dsn) return;
  Sentry.init({
    ...options,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    // Breadcrumbs hold URLs, console output and tapped labels. The native SDKs obey this too.
    maxBreadcrumbs: 0,
    beforeSend: removePersonalText,
  });
}
