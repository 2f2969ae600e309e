import type { Platform } from '../reactNativeCli';

export function getOutputDirectory(platform: Platform): string {
  return `build/${platform}`;
}

/** The source map has the same path with the suffix `.map`. */
export function getBundlePath(platform: Platform): string {
  return `${getOutputDirectory(platform)}/index.bundle`;
}
