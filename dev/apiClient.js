async function sendOverHttp(baseUrl, { method, path, token, body }) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(baseUrl + path, {
    method: method.toUpperCase(),
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(isJson && { 'content-type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const { status, headers } = response;
  const bytes = Buffer.from(await response.arrayBuffer());
  const hasJson = headers.get('content-type')?.startsWith('application/json');
  return { status, headers, body: hasJson ? JSON.parse(bytes) : bytes };
}

/**
 * A JSON client for a real `backend` (`{ url }`) or the fake one (`{ handleRequest }`).
 * `request` returns any reply. The verbs return the body, and throw on a failure.
 */
export function createApiClient(backend, token) {
  const { handleRequest = (apiRequest) => sendOverHttp(backend.url, apiRequest) } = backend;
  const sendRequest = async (method, path, body) => handleRequest({ method, path, token, body });

  async function requestBody(method, path, body) {
    const reply = await sendRequest(method, path, body);
    if (reply.status < 400) return reply.body;
    throw new Error(`${method} ${path} returned ${reply.status} ${JSON.stringify(reply.body)}`);
  }

  return {
    request: sendRequest,
    get: (path) => requestBody('GET', path),
    post: (path, body) => requestBody('POST', path, body),
    patch: (path, body) => requestBody('PATCH', path, body),
    delete: (path) => requestBody('DELETE', path),
  };
}

/** Signs `subject` in through the sign-in route, saves `profile`, and returns a client with its id. */
export async function signInMember(backend, subject, profile) {
  const idToken = await backend.idTokenFor(subject);
  const { token, user } = await createApiClient(backend).post('/auth/google', { idToken });
  const client = createApiClient(backend, token);
  const { displayName } = await client.patch('/me', profile);
  return { ...client, id: user.id, subject, displayName, token };
}

export function createPhotoForm(bytes) {
  const form = new FormData();
  form.append('photo', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}
