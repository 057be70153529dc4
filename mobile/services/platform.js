/**
 * What differs between a phone, development and a test. `createApp` fills it from its argument.
 *
 * - `apiUrl`; `apiAdapter`, an optional axios adapter; `createSocket(url, protocols)`
 * - `identityProvider`: `{ clientId, redirectUri, discovery }` for expo-auth-session
 * - `tokenStore`: `{ read(), write(token), clear() }`
 * - `MapView`, `DateTimePicker`, `PhotoViewer`: components, documented in device/
 * - `shareText(text)`, `shareCsv({ fileName, bytes })`, `readUploadFile(uri)`, `openSettings()`
 * - `pushService`: optional, documented in pushService.js
 */
export const platform = {};
