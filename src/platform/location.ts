import type { Coordinates } from '@fernday/domain';

export interface LocationProvider {
  /** Returns a recent coarse position. Rejects on timeout or without permission; never prompts. */
  getCoordinates(): Promise<Coordinates>;
}
