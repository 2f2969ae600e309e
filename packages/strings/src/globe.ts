export const globeErrorMessages = {};
