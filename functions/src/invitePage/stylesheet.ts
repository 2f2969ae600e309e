/** The colours are those of the app's green palette in LOOK.md. */
export const STYLESHEET = `
:root {
  --background: #F9FBFA; --foreground: #1B221F; --card: #FFFFFF; --muted: #E8EEEB; --muted-text: #5C6C65;
  --primary: #347F5C; --primary-text: #FFFFFF; --accent: #E3F2EB; --accent-text: #2A6F4F; --highlight: #C4E6D5;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #121615; --foreground: #F3F7F5; --card: #1A1E1C; --muted: #2A322E; --muted-text: #96A69E;
    --primary: #3DAE79; --primary-text: #121615; --accent: #203C2F; --accent-text: #7ECEA8; --highlight: #27573F;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  max-width: 28rem; margin: 0 auto; padding: 16px; background: var(--background); color: var(--foreground);
  font: 1rem/1.4 system-ui, sans-serif; text-align: center; overflow-wrap: anywhere;
}
header {
  display: flex; align-items: center; justify-content: center; gap: 10px; padding-bottom: 16px;
  font-size: 1.3rem; font-weight: 800; letter-spacing: -0.02em;
}
header img { width: 32px; height: 32px; border-radius: 9px; }
main, section { display: flex; flex-direction: column; gap: 12px; }
h1 { font-size: 1.875rem; font-weight: 800; line-height: 1.2; letter-spacing: -0.027em; text-wrap: balance; }
h2 { font-size: 1.3rem; letter-spacing: -0.02em; }
p { color: var(--muted-text); text-wrap: balance; }
hr { margin: 4px 0; border: 0; border-top: 1px solid var(--muted); }
code {
  font: inherit; font-size: 1.4rem; font-weight: 700; letter-spacing: 0.12em;
  -webkit-user-select: all; user-select: all;
}
.invite { padding: 28px 20px 20px; border-radius: 32px; background: linear-gradient(var(--highlight), var(--accent) 60%); }
.install { padding: 20px; border: 1px solid var(--muted); border-radius: 22px; background: var(--card); }
.install p { font-size: 0.875rem; }
.scenes { display: flex; align-items: center; justify-content: center; padding-bottom: 12px; }
.scenes img {
  width: 32%; aspect-ratio: 3 / 4; object-fit: cover; border: 3px solid #FFFFFF; border-radius: 18px;
  box-shadow: 0 6px 18px rgb(0 0 0 / 16%);
}
.scenes :nth-child(1) { transform: translate(14%, 6%) rotate(-9deg); }
.scenes :nth-child(2) { z-index: 1; width: 36%; }
.scenes :nth-child(3) { transform: translate(-14%, 6%) rotate(9deg); }
.expired .invite { padding-bottom: 28px; background: var(--muted); }
.expired .scenes { filter: grayscale(1); opacity: 0.6; }
.button {
  display: grid; place-items: center; min-height: 52px; margin-top: 4px; padding: 8px; border-radius: 16px;
  background: var(--primary); color: var(--primary-text); font-weight: 600; text-decoration: none;
}
.button:active { opacity: 0.7; }
.stores { display: flex; flex-wrap: wrap; gap: 4px 8px; }
.tinted { flex: 1 1 7rem; background: var(--accent); color: var(--accent-text); }
`;
