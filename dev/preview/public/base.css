/* react-native-web expands the system font to a list that names Segoe UI. Declaring Inter under
   that name gives every computer a phone-like typeface without a change to the app. */
@font-face {
  font-family: 'Segoe UI';
  font-weight: 100 900;
  src: url('/fonts/inter-latin-wght-normal.woff2') format('woff2');
}

:root {
  color-scheme: light dark;
  --page: light-dark(#e6ece9, #0b0e0d);
  --surface: light-dark(#ffffff, #1a1e1c);
  --surface-raised: light-dark(#ffffff, #414945);
  --fill: light-dark(#edf3f0, #262c29);
  --text: light-dark(#1b221f, #f3f7f5);
  --text-muted: light-dark(#5c6c65, #96a69e);
  --tint: light-dark(#2a6f4f, #7ecea8);
  --tint-fill: light-dark(#e3f2eb, #203c2f);
}

body {
  overflow: hidden;
  background: var(--page);
  color: var(--text);
  font:
    14px / 1.35 'Segoe UI',
    sans-serif;
  -webkit-font-smoothing: antialiased;

  &:not(:has(div))::before {
    content: attr(data-status);
    display: grid;
    place-items: center;
    height: 100vh;
    color: var(--text-muted);
  }
}

.option-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 36px;

  [role='radiogroup'] {
    display: flex;
    padding: 2px;
    border-radius: 10px;
    background: var(--fill);
  }

  [role='radio'] {
    padding: 4px 9px;
    border-radius: 8px;
    color: var(--text-muted);
    font-size: 12.5px;
    font-weight: 600;
  }

  [aria-checked='true'] {
    background: var(--surface-raised);
    box-shadow: 0 1px 3px rgb(0 0 0 / 0.12);
    color: var(--tint);
  }
}
