/* The simulated operating system. */

.phone-layer {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  overflow: clip;
  background: light-dark(#f9fbfa, #121615);
  user-select: none;

  &[data-covered='true'] {
    visibility: hidden;
  }

  /* A phone shows no focus rings or scroll bars. */
  * {
    outline: none !important;
    scrollbar-width: none;
  }
}

.splash-screen img {
  width: 96px;
  margin: auto;
  border-radius: 22px;
}

.system-bars {
  color: var(--text);
}

.status-bar {
  position: fixed;
  inset: 0 0 auto;
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  place-items: center;
  height: 59px;
  font-size: 16px;
  font-weight: 600;
  pointer-events: none;
}

.status-bar-time::before {
  content: attr(data-time);
}

.status-bar-island {
  width: 122px;
  height: 35px;
  border-radius: 18px;
  background: #000;
}

.status-bar-icons {
  display: flex;
  align-items: center;
  gap: 6px;
}

.home-bar {
  position: fixed;
  inset: auto calc(50% - 73px) 2px;
  height: 17px;
  padding: 6px;
  border-radius: 9px;
  background: var(--text) content-box;
  cursor: pointer;
}

@media (height < 700px) {
  .status-bar {
    height: 20px;
    padding: 0 10px;
    grid-template-columns: auto auto;
    justify-content: space-between;
    font-size: 12px;
  }

  .status-bar-icons {
    zoom: 0.8;
  }

  .status-bar-island,
  .home-bar {
    display: none;
  }
}

.notification-banner {
  position: fixed;
  inset: 56px 10px auto;
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 14px;
  border-radius: 24px;
  background: light-dark(rgb(246 246 246 / 0.9), rgb(48 50 49 / 0.9));
  backdrop-filter: blur(20px);
  box-shadow: 0 8px 30px rgb(0 0 0 / 0.2);
  font-size: 15px;
  text-align: left;
  transition: translate 0.35s ease-out;

  @starting-style {
    translate: 0 -140px;
  }

  img {
    width: 38px;
    border-radius: 9px;
  }

  strong {
    display: block;
    font-weight: 600;
  }
}

.system-backdrop {
  position: fixed;
  inset: 0;
  display: grid;
  place-items: center;
  background: rgb(0 0 0 / 0.35);
}

.system-dialog {
  width: 300px;
  padding: 22px 16px 16px;
  border-radius: 32px;
  background: var(--surface);
  overflow-wrap: anywhere;
  white-space: pre-wrap;

  h2 {
    margin-bottom: 10px;
    font-size: 17px;
    font-weight: 600;
    text-align: center;
  }

  footer {
    display: flex;
    gap: 8px;
    margin-top: 16px;

    button {
      flex: 1;
      height: 48px;
      border-radius: 24px;
      background: var(--fill);
      font-size: 16px;
      font-weight: 600;
    }

    button:last-child {
      background: #0a72e8;
      color: #fff;
    }
  }
}

.media-surface,
.viewfinder,
.viewfinder canvas {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
  pointer-events: none;
}

.time-picker {
  position: relative;
  display: flex;
  justify-content: center;

  &::before {
    content: '';
    position: absolute;
    inset: calc(50% - 18px) 12px;
    border-radius: 10px;
    background: rgb(128 128 128 / 0.14);
  }
}

.wheel {
  position: relative;
  width: 68px;
  height: 180px;
  padding: 72px 0;
  overflow-y: auto;
  scroll-snap-type: y mandatory;
  mask-image: linear-gradient(transparent, #000 42% 58%, transparent);
  color: var(--text-muted);
  font-size: 22px;
  font-variant-numeric: tabular-nums;
  line-height: 36px;
  text-align: center;
  cursor: pointer;

  [role='option'] {
    scroll-snap-align: center;
  }

  [aria-selected='true'] {
    color: var(--text);
  }
}

/* Gesture Handler sets `touch-action: none`, which would stop a vertical scroll over a pager. */
[data-testid='pager'] {
  touch-action: pan-y !important;
}

/*
 * In a browser, React Navigation gives a covered screen `display: none`, so its lists measure 0 and
 * lose their position. On a phone a covered screen keeps its layout.
 */
.phone-layer [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
