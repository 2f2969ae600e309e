export const globeRequestSchemas = {};

export interface GlobeResponses {}

export const GLOBE_ERROR_REASONS = [] as const;
