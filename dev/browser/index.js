import { createApp } from '@manita/mobile/App.js';
import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { createLocalParts } from '../app/localParts.js';
import { browserParts } from './browserParts.js';

import './page.css';

// The sign-in popup loads this page only to hand its result to the window that opened it.
if (maybeCompleteAuthSession().type !== 'success') {
  // An exported build has no backend compiled in, so its web server sets `backendUrls`.
  registerRootComponent(createApp({ ...browserParts, ...createLocalParts(window.backendUrls) }));
  // Linking has read any invitation path by now, and a reload must not follow it again.
  window.history.replaceState(null, '', '/');
}
