/** Helmet's default Content-Security-Policy allows inline styles and no inline scripts. */
const STYLESHEET = `
  :root {
    color-scheme: light dark;
    --background: #f8f9fa; --surface: #fff; --surface-variant: #eef0f3; --outline: #dee2e6;
    --text: #212529; --muted-text: #5f6770; --accent: #237a36; --accent-container: #ebfbee;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --background: #0f1117; --surface: #1a1d27; --surface-variant: #252836; --outline: #2d3142;
      --text: #f1f3f5; --muted-text: #a1a8b3; --accent: #51cf66; --accent-container: #12301a;
    }
  }
  * { box-sizing: border-box; margin: 0; }
  body {
    display: grid; place-items: center; min-height: 100dvh; padding: 16px;
    background: var(--background); color: var(--text); font: 15px/1.4 -apple-system, Roboto, sans-serif;
    text-align: center;
  }
  main {
    display: grid; gap: 12px; width: 100%; max-width: 400px; padding: 24px;
    border: 1px solid var(--outline); border-radius: 16px; background: var(--surface);
  }
  svg { justify-self: center; }
  h1 { font-size: 24px; line-height: 1.25; }
  h1, p { text-wrap: balance; }
  p { color: var(--muted-text); }
  .code {
    padding: 14px 0; border-radius: 12px; background: var(--accent-container); color: var(--accent);
    font-size: 28px; font-weight: 700; letter-spacing: 6px; -webkit-user-select: all; user-select: all;
  }
  a {
    padding: 14px; border-radius: 12px; background: var(--surface-variant); color: var(--text);
    font-size: 16px; font-weight: 600; text-decoration: none;
  }
  a:active { opacity: 0.7; }
  a.primary { background: linear-gradient(135deg, #28853b, #1e6b2c); color: #fff; }
`;

const LOGO = `
  <svg width="64" height="64" viewBox="0 0 1024 1024" role="img" aria-label="Weeklane">
    <rect width="1024" height="1024" rx="260" fill="#237a36"/>
    <g fill="none" stroke="#fff" stroke-width="54" stroke-linecap="round">
      <rect x="232" y="262" width="560" height="530" rx="120"/>
      <path d="M382 208v70M642 208v70M356 420h140M442 530h140M528 640h140"/>
    </g>
  </svg>
`;

/** The caller must escape the values in `contentHtml`. */
export function renderJoinPageLayout(contentHtml: string): string {
  return `<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <meta name="format-detection" content="telephone=no">
    <title>Join a board on Weeklane</title>
    <link rel="icon" href="data:,">
    <style>${STYLESHEET}</style>
  </head>
  <body><main>${LOGO}${contentHtml}</main></body>
</html>`;
}
