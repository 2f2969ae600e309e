import { AppError } from '@fernday/domain';

import { errorMessages, getErrorMessage, getIssueMessage } from './errors';

describe('getErrorMessage', () => {
  it('uses the reason of an AppError', () => {
    expect(getErrorMessage(new AppError('storage-full', 'ENOSPC'))).toContain('out of space');
  });

  it('never shows the message of an unexpected error', () => {
    expect(getErrorMessage(new TypeError('x is undefined'))).toBe(errorMessages.unknown);
  });
});

describe('getIssueMessage', () => {
  it('never shows the default message of zod', () => {
    expect(getIssueMessage({ message: 'Invalid input' })).toBe(errorMessages['invalid-request']);
  });
});
