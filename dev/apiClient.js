/** A JSON client for scripts and tests. `request` returns any reply; the verbs throw on failure. */
export function createApiClient(baseUrl, token) {
  async function request(method, path, body) {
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

  async function requestBody(method, path, body) {
    const reply = await request(method, path, body);
    if (reply.status < 400) return reply.body;
    throw new Error(`${method} ${path} returned ${reply.status} ${JSON.stringify(reply.body)}`);
  }

  return {
    request,
    get: (path) => requestBody('GET', path),
    post: (path, body) => requestBody('POST', path, body),
    patch: (path, body) => requestBody('PATCH', path, body),
    delete: (path) => requestBody('DELETE', path),
  };
}

/** Signs `subject` in through the real route, saves `profile`, and returns a client with its id. */
export async function signInMember(backend, subject, profile) {
  const idToken = await backend.idTokenFor(subject);
  const { token, user } = await createApiClient(backend.url).post('/auth/google', { idToken });
  const client = createApiClient(backend.url, token);
  const { displayName } = await client.patch('/me', profile);
  return { ...client, id: user.id, subject, displayName, token };
}

export function createPhotoForm(bytes) {
  const form = new FormData();
  form.append('photo', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}
