import { hash } from 'node:crypto';
import { APP_LINK_PREFIX, type AppLinkAction } from '@netrota/core/domain/appLinks';

const PAGE_SCRIPT = `
  const link = document.querySelector('a');
  link.href += '?' + location.hash.slice(1);
  location.replace(link.href);`;

const PAGE_STYLE = `
  body { margin: 0; min-height: 100vh; display: grid; place-items: center; color: #1a1a2e; text-align: center;
    font: 16px/1.5 system-ui, sans-serif; background: linear-gradient(#fff176, #fff9c4 20%, #fbfaf5 44%); }
  main { max-width: 340px; padding: 24px; }
  a { display: block; padding: 14px; border-radius: 12px; background: #1a1a2e; color: #fff;
    font-weight: 700; text-decoration: none; }
  p[lang] { color: #62636f; font-size: 14px; }`;

export const APP_LINK_PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy': [
    "default-src 'none'",
    `script-src 'sha256-${hash('sha256', PAGE_SCRIPT, 'base64')}'`,
    `style-src 'sha256-${hash('sha256', PAGE_STYLE, 'base64')}'`,
  ].join('; '),
};

export function renderAppLinkPage(action: AppLinkAction): string {
  return `<!doctype html>
<html lang="tr">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Netrota</title>
  <style>${PAGE_STYLE}</style>
  <main>
    <h1>Netrota</h1>
    <a href="${APP_LINK_PREFIX}${action}">Uygulamayı aç · <span lang="en">Open the app</span></a>
    <p>Açılmazsa telefonunuzda Netrota uygulamasına girin ve iletideki kodu yazın.</p>
    <p lang="en">If it does not open, start Netrota on your phone and type the code from the message.</p>
  </main>
  <script>${PAGE_SCRIPT}</script>
</html>`;
}
