import { useEffect, useState } from 'react';

const SAMPLE_INTERVAL_MS = 150;
const OPAQUE_COLOR_PATTERN = /^rgb\(\d+, (\d+), \d+\)$/;

/** Follows the background under the status bar, since `StatusBar` does nothing in a browser. */
export function useBackdropScheme(): 'light' | 'dark' {
  const [isDark, setIsDark] = useState(isBackdropDark);

  useEffect(() => {
    const intervalId = setInterval(() => setIsDark(isBackdropDark()), SAMPLE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return isDark ? 'dark' : 'light';
}

/** Uses the green channel of the topmost opaque background as its brightness. */
function isBackdropDark(): boolean {
  const green = document
    .elementsFromPoint(1, 1)
    .map(element => OPAQUE_COLOR_PATTERN.exec(getComputedStyle(element).backgroundColor)?.[1])
    .find(Boolean);
  return Number(green) < 128;
}
