import { z } from 'zod';

import { createTestServices } from '@/testing/createTestServices';

import { readRecord, writeRecord } from './storedRecord';

describe('stored records', () => {
  it('stores the format version with the value', async () => {
    const services = createTestServices();

    await writeRecord(services, 'count', 3);

    expect(await services.storage.getItem('count')).toBe('{"formatVersion":1,"value":3}');
  });

  it.each([
    '{"formatVersion":1,"val',
    '{"formatVersion":1,"value":"three"}',
    '{"formatVersion":2,"value":3}',
  ])('reads %s as missing', async json => {
    const services = createTestServices();
    await services.storage.setItem('count', json);

    expect(await readRecord(services, 'count', z.number())).toBeNull();
  });
});
