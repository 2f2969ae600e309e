/** The green palette, type scale and radii of LOOK.md. */
export const PAGE_STYLES = `
:root {
  color-scheme: light dark;
  --background: #F9FBFA; --foreground: #1B221F; --card: #FFFFFF; --border: #DCE5E0;
  --accent: #E3F2EB; --accent-text: #2A6F4F; --muted: #E8EEEB; --muted-text: #5C6C65;
}
@media screen and (prefers-color-scheme: dark) {
  :root {
    --background: #121615; --foreground: #F3F7F5; --card: #1A1E1C; --border: #2A322E;
    --accent: #203C2F; --accent-text: #7ECEA8; --muted: #2A322E; --muted-text: #96A69E;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  max-width: 1160px; margin: auto; padding: 32px clamp(16px, 4vw, 40px) 56px;
  background: var(--background); color: var(--foreground);
  font: 1rem/1.45 system-ui, sans-serif; overflow-wrap: anywhere;
}
a { color: var(--accent-text); }
.wordmark { font-size: 1.3rem; font-weight: 800; }
.wordmark span { color: var(--accent-text); }
h1 { margin: 48px 0 8px; font-size: clamp(2rem, 6vw, 3.5rem); font-weight: 800; line-height: 1.1; letter-spacing: -0.03em; }
.summary, .caption, footer { color: var(--muted-text); }
.caption, footer { font-size: 0.8125rem; }
nav { display: grid; gap: 8px; margin-top: 28px; }
nav p { display: flex; flex-wrap: wrap; align-items: center; gap: 6px; }
nav b { width: 3.25rem; }
nav a {
  padding: 12px 16px; border-radius: 22px; background: var(--accent);
  font-size: 0.875rem; font-weight: 600; text-decoration: none;
}
nav a:hover { background: var(--accent-text); color: var(--background); }
section { padding-top: 44px; }
section > header { display: flex; flex-wrap: wrap; align-items: baseline; gap: 0 12px; margin-bottom: 16px; break-after: avoid; }
h2 { font-size: 1.6rem; font-weight: 800; letter-spacing: -0.02em; }
.days { display: grid; grid-template-columns: repeat(auto-fill, minmax(230px, 1fr)); gap: 18px; }
article { padding: 6px; border: 1px solid var(--border); border-radius: 28px; background: var(--card); break-inside: avoid; }
img, video, .missing { display: block; width: 100%; aspect-ratio: 3 / 4; border-radius: 22px; background: var(--muted); object-fit: cover; }
video:fullscreen { object-fit: contain; }
.missing { display: grid; place-items: center; padding: 24px; color: var(--muted-text); text-align: center; }
.details { display: grid; gap: 6px; justify-items: start; padding: 12px; }
.details header { display: flex; justify-content: space-between; align-items: baseline; gap: 8px; width: 100%; }
.details header span { flex: none; }
h3 { font-size: 0.9375rem; font-weight: 700; }
.note { width: 100%; white-space: pre-wrap; }
.mood {
  display: flex; align-items: center; gap: 6px; padding: 3px 10px 3px 3px; border-radius: 14px;
  background: var(--accent); color: var(--accent-text); font-size: 0.8125rem; font-weight: 600;
}
.mood svg { width: 1.6em; height: 1.6em; }
.mood path { fill: none; stroke: #1B221F; stroke-width: 1.8; stroke-linecap: round; stroke-linejoin: round; }
footer { margin-top: 56px; text-align: center; }
@page { margin: 14mm; }
@media print {
  :root { color-scheme: light; font-size: 9pt; print-color-adjust: exact; }
  body { max-width: none; padding: 0; background: none; }
  nav, footer { display: none; }
  video::-webkit-media-controls { display: none; }
  h1 { margin-top: 12px; font-size: 2.6rem; }
  section { padding-top: 20px; }
  .days { grid-template-columns: repeat(3, 1fr); gap: 10px; }
  .details { gap: 4px; padding: 8px; }
}
`;
