import { create as createAxios } from 'axios';
import { platform } from '../services/platform.js';
import { useSessionStore } from '../stores/sessionStore.js';

const REQUEST_TIMEOUT_MS = 15_000;

/** Every request fails with this. `code` is the server's, or `network` when it gave none. */
class ApiError extends Error {
  constructor(response) {
    const body = response?.data?.code ? response.data : { code: 'network' };
    super(body.code);
    Object.assign(this, body, { status: response?.status });
  }
}

/** Resolves to the response body. */
export const apiClient = createAxios({ timeout: REQUEST_TIMEOUT_MS });

function getAuthorization() {
  const { token } = useSessionStore.getState();
  return token ? `Bearer ${token}` : undefined;
}

apiClient.interceptors.request.use((config) => {
  config.headers.Authorization ??= getAuthorization();
  return { ...config, baseURL: platform.apiUrl, adapter: platform.apiAdapter ?? config.adapter };
});

apiClient.interceptors.response.use(
  (response) => response.data,
  ({ response, config }) => {
    // A late 401 for a previous session must not end the current one.
    if (response?.status === 401 && config.headers.Authorization === getAuthorization()) {
      useSessionStore.setState({ token: null });
    }
    throw new ApiError(response);
  },
);

/** Builds a URL for `useQuery`, which is also its cache key. Undefined parameters are left out. */
export function buildUrl(path, params) {
  return apiClient.getUri({ url: path, params });
}

/** Bytes, because decoding to text would drop the byte order mark that spreadsheets need. */
export async function downloadBytes(url) {
  return new Uint8Array(
    await apiClient.get(url, { responseType: 'arraybuffer', timeout: 4 * REQUEST_TIMEOUT_MS }),
  );
}
