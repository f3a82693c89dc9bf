<!doctype html>
<html lang="en-SG">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Delete your RenoKira account</title>
    <style>
      :root {
        color-scheme: light dark;
        --background: #f8fafc;
        --card: #ffffff;
        --foreground: #0f172a;
        --muted: #5b6b82;
        --border: #e2e8f0;
        --link: #2563eb;
        --error: #b91c1c;
        --error-tint: #fef2f2;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #0f172a;
          --card: #1e293b;
          --foreground: #f8fafc;
          --muted: #a3b1c6;
          --border: #334155;
          --link: #60a5fa;
          --error: #f87171;
          --error-tint: #3b1d24;
        }
      }
      * { box-sizing: border-box; }
      body {
        max-width: 30rem;
        margin: 0 auto;
        padding: clamp(1.5rem, 8vh, 5rem) 1rem 3rem;
        background: var(--background);
        color: var(--foreground);
        font: 1.0625rem/1.45 system-ui, sans-serif;
        overflow-wrap: anywhere;
      }
      header { display: flex; align-items: center; gap: 0.75rem; font-weight: 700; }
      h1 { margin: 2rem 0 0.5rem; font-size: 1.75rem; line-height: 1.2; letter-spacing: -0.02em; }
      h2 { margin: 2rem 0 0.5rem; font-size: 1.0625rem; }
      p, ul { margin: 0 0 1rem; color: var(--muted); }
      ul { padding-left: 1.25rem; }
      strong { color: var(--foreground); font-weight: 600; }
      a { display: inline-block; padding: 0.75rem 0; color: var(--link); font-weight: 600; }
      form {
        display: grid;
        gap: 1rem;
        margin: 1.5rem 0 0.5rem;
        padding: 1rem;
        border: 1px solid var(--border);
        border-radius: 1rem;
        background: var(--card);
      }
      label { display: grid; gap: 0.5rem; font-size: 0.9375rem; font-weight: 600; }
      input, button { width: 100%; height: 3.25rem; border-radius: 0.75rem; font: inherit; }
      input {
        padding: 0 1rem;
        border: 1px solid var(--muted);
        background: transparent;
        font-size: 1.0625rem;
        font-weight: 400;
      }
      button { border: 0; background: #2563eb; color: #ffffff; font-weight: 600; cursor: pointer; }
      button.destructive { background: #dc2626; }
      button:hover { filter: brightness(0.92); }
      :focus-visible { outline: 2px solid var(--link); outline-offset: 2px; }
      [role='alert'] {
        margin: 0;
        padding: 0.75rem 1rem;
        border-radius: 0.75rem;
        background: var(--error-tint);
        color: var(--error);
        font-size: 0.9375rem;
      }
      [role='alert']:empty { display: none; }
    </style>
  </head>
  <body>
    <header>
      <svg width="40" height="40" viewBox="0 0 108 108" aria-hidden="true">
        <rect width="108" height="108" rx="24" fill="#2563eb" />
        <path d="M54 22 84 46v38H24V46z" fill="#fff" stroke="#fff" stroke-width="8" stroke-linejoin="round" />
        <path d="M41 56h26" stroke="#2563eb" stroke-width="8" stroke-linecap="round" />
        <path d="M41 71h26" stroke="#f59e0b" stroke-width="8" stroke-linecap="round" />
      </svg>
      RenoKira
    </header>
    <main>$content</main>
  </body>
</html>
