import { z } from 'zod';

export const DELETE_CONFIRMATION = 'DELETE';

export const accountRequestSchemas = {
  deleteAccount: z.strictObject({
    confirmation: z
      .string()
      .normalize('NFKC')
      .trim()
      .refine((text): boolean => text === DELETE_CONFIRMATION, 'confirmation-incorrect'),
  }),
};

export interface AccountResponses {
  deleteAccount: void;
}

export const ACCOUNT_ERROR_REASONS = ['export-unavailable', 'confirmation-incorrect'] as const;
