export const accountRequestSchemas = {};

export interface AccountResponses {}

export const ACCOUNT_ERROR_REASONS = [] as const;
