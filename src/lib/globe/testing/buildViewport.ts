import type { Viewport } from '../viewport';

/** Returns a phone's viewport, centred where `buildGlobePost` puts a post. */
export function buildViewport(overrides: Partial<Viewport> = {}): Viewport {
  return { center: { lat: 52.5, lon: 13.4 }, zoom: 3, width: 390, height: 844, ...overrides };
}
