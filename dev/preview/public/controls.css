/* The page around the phone. */

.preview-page {
  display: grid;
  grid-template-columns: 304px 430px 304px;
  justify-content: safe center;
  align-items: center;
  gap: 0 clamp(12px, 3vw, 56px);
  height: 100vh;
  padding: 0 16px;
  overflow: auto;
  background: radial-gradient(closest-side, light-dark(#f7faf8, #18241e), transparent) var(--page);

  aside {
    display: grid;
    grid-template-columns: 100%;
    gap: 12px;
    padding: 16px 0;
  }

  header {
    display: grid;
    grid-template-columns: auto 1fr;
    align-items: center;
    column-gap: 14px;
    padding: 0 4px 6px;

    img {
      grid-row: span 2;
      width: 64px;
      border-radius: 15px;
    }

    p {
      color: var(--text-muted);
      font-size: 13px;
    }
  }

  h1 {
    font-size: 24px;
    font-weight: 800;
    letter-spacing: -0.6px;
  }

  section {
    padding: 14px 16px;
    border-radius: 20px;
    background: var(--surface);
    box-shadow: 0 1px 2px rgb(0 0 0 / 0.06);
  }

  h2 {
    margin-bottom: 6px;
    color: var(--text-muted);
    font-size: 11.5px;
    font-weight: 600;
    letter-spacing: 0.6px;
    text-transform: uppercase;
  }

  small {
    display: block;
    color: var(--text-muted);
    font-size: 12.5px;
  }

  @media (width < 1140px) {
    grid-template-columns: 430px 304px;

    aside {
      grid-column: 2;
    }

    aside ~ aside {
      padding-top: 0;
    }

    .phone-stage {
      grid-area: 1 / 1 / span 2;
    }
  }
}

.phone-stage {
  position: sticky;
  top: 0;
  align-self: start;
  height: 100vh;
}

.phone-frame {
  --screen-radius: 52px;
  position: absolute;
  top: 50%;
  left: 50%;
  padding: 10px;
  border-radius: calc(var(--screen-radius) + 10px);
  background: #0c0e0d;
  box-shadow:
    0 0 0 2px light-dark(#59615d, #39413d),
    0 24px 60px rgb(10 30 20 / 0.3);

  &[data-size='small'] {
    --screen-radius: 14px;
  }

  iframe {
    border-radius: var(--screen-radius);
  }
}

.button-row {
  display: flex;
  gap: 8px;
  padding: 4px 0;

  button,
  input {
    flex: 1 1 auto;
    min-width: 0;
    padding: 8px 10px;
    border-radius: 11px;
    background: var(--fill);
    font-size: 13px;
  }

  button {
    min-width: fit-content;
    background: var(--tint-fill);
    color: var(--tint);
    font-weight: 600;
    white-space: nowrap;
  }

  button:hover {
    filter: brightness(0.96);
  }

  button:disabled {
    opacity: 0.5;
  }
}

.test-login {
  display: grid;
  grid-template-columns: auto 1fr;
  column-gap: 10px;
  width: calc(100% + 16px);
  margin: 0 -8px;
  padding: 5px 8px;
  border-radius: 13px;
  text-align: left;

  &:hover {
    background: var(--fill);
  }

  &[aria-pressed='true'] {
    background: var(--tint-fill);
  }

  img {
    grid-row: span 2;
    width: 36px;
    border-radius: 50%;
  }

  strong {
    font-weight: 600;
  }
}

.sign-in-code output {
  font-size: 24px;
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  letter-spacing: 4px;
  user-select: all;
}
