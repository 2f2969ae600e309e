import { z } from 'zod';

import { createTestServices } from '@/testing/createTestServices';

import { parseRecord, readRecord, serializeRecord } from './storedRecord';

/** Version 1 stored minutes, version 2 seconds, and version 3 stores milliseconds. */
const DURATION_FORMAT = {
  schema: z.number(),
  migrations: [(value: unknown) => Number(value) * 60, (value: unknown) => Number(value) * 1_000],
};

it('stores the current version with the value', () => {
  expect(serializeRecord(DURATION_FORMAT, 5)).toBe('{"formatVersion":3,"value":5}');
});

it.each([
  '{"formatVersion":1,"value":2}',
  '{"formatVersion":2,"value":120}',
  '{"formatVersion":3,"value":120000}',
])('migrates %s to the current version', json => {
  expect(parseRecord(DURATION_FORMAT, json)).toBe(120_000);
});

it.each([
  '{"formatVersion":3,"val',
  '{"formatVersion":3,"value":"three"}',
  '{"formatVersion":4,"value":3}',
])('reads %s as missing', async json => {
  const services = createTestServices();
  await services.storage.setItem('duration', json);

  expect(await readRecord(services, 'duration', DURATION_FORMAT)).toBeNull();
});
