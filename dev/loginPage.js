import escapeHtml from 'escape-html';
import { FEATURED_LOGINS } from './sampleData/people.js';

const STYLES = `
  body { max-width: 24rem; margin: 0 auto; padding: 1rem; font: 1rem/1.4 system-ui, sans-serif; }
  form { display: grid; gap: 0.5rem; }
  input, button { padding: 0.75rem; font: inherit; border: 1px solid #667; border-radius: 8px; }
  button { background: #f1f4f9; text-align: left; cursor: pointer; }
  small { display: block; color: #475569; }`;

function renderHiddenFields(query) {
  return Object.entries(query)
    .filter(([name]) => name !== 'name')
    .map(
      ([name, value]) =>
        `<input type="hidden" name="${escapeHtml(name)}" value="${escapeHtml(value)}">`,
    )
    .join('');
}

/** Renders the page that resubmits an authorization request with a person's `name`. */
export function renderLoginPage(query) {
  const hiddenFields = renderHiddenFields(query);
  const buttons = FEATURED_LOGINS.map(
    ({ name, hint }) =>
      `<button name="name" value="${name}">${name}<small>${hint}</small></button>`,
  );
  return `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <link rel="icon" href="data:,">
  <title>Local sign-in</title>
  <style>${STYLES}</style>
  <h1>Local sign-in</h1>
  <p>This page replaces Google in development. The same name is always the same person.</p>
  <form>
    ${hiddenFields}
    <label for="name">Name</label>
    <input id="name" name="name" required autofocus>
    <button>Sign in</button>
  </form>
  <h2>Sample members</h2>
  <form>${hiddenFields}${buttons.join('')}</form>
</html>`;
}
