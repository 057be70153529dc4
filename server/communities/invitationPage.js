import { TRANSLATIONS } from '../locales/translations.js';

const STYLES = `
  body { margin: 0; min-height: 100vh; display: grid; place-items: center; color: #fff;
    background: linear-gradient(135deg, #1e3a6e, #152c4f); font: 1rem/1.5 system-ui, sans-serif; }
  main { max-width: 22rem; padding: 2rem 1.5rem; text-align: center; }
  header { margin-bottom: 3rem; color: #e1b978; }
  header strong { display: block; font-size: 2.25rem; color: #fff; }
  h1 { font-size: 1.5rem; line-height: 1.25; }
  a { display: block; margin: 2rem 0 1.5rem; padding: 1rem; border-radius: 14px;
    background: #d49b3f; color: #0f172a; font-weight: 700; text-decoration: none; }`;

/** Renders the same page for any id, so that it reveals nothing about a community. */
export function renderInvitationPage({ appLinkPrefix }, { communityId, language }) {
  const text = TRANSLATIONS[language].invitation;
  return `<!doctype html>
<html lang="${language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <meta property="og:title" content="${text.title}">
    <meta property="og:description" content="${text.body}">
    <link rel="icon" href="data:,">
    <title>Manita</title>
    <style>${STYLES}</style>
  </head>
  <body>
    <main>
      <header><strong>Manita</strong>${text.tagline}</header>
      <h1>${text.title}</h1>
      <p>${text.body}</p>
      <a href="${appLinkPrefix}communities/${communityId}">${text.open}</a>
      <small>${text.hint}</small>
    </main>
  </body>
</html>`;
}
