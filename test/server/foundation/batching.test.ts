import { afterEach, expect, test, vi } from 'vitest';

import { batched, batchedLookup } from '../../../server/src/database';
import { openWorklist } from '../../../server/src/realtime';

afterEach(() => void vi.restoreAllMocks());

test('look-ups that arrive together are read once, and each gets only its own row', async () => {
  const read = vi.fn(async () => [{ id: 'b' }, { id: 'a' }]);
  const find = batchedLookup('id', read);
  const found = await Promise.all(['a', 'b', 'a', 'c'].map(find));
  expect(found).toEqual([{ id: 'a' }, { id: 'b' }, { id: 'a' }, undefined]);
  expect(read.mock.calls).toEqual([[['a', 'b', 'c']]]);
});

test('calls that waited long behind a failure fail with it, and newer ones still run', async () => {
  let fresh;
  const send = batched(
    async ([name]) => {
      if (name !== 'failing') return name;
      vi.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);
      fresh = send('fresh');
      throw new Error('no database');
    },
    { maxSize: 1 },
  );
  const outcomes = await Promise.allSettled([send('failing'), send('stale')]);
  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
  expect(await fresh).toBe('fresh');
});

test('a worklist takes the oldest first, merges what waits, and repeats what changed meanwhile', async () => {
  const rounds: string[] = [];
  const add = openWorklist(
    async (ids) => {
      if (rounds.push(ids.join('')) === 1) [...'ca'].forEach(add);
    },
    { most: 2 },
  );
  [...'abacd'].forEach(add);
  await expect.poll(() => rounds).toEqual(['ab', 'cd', 'a']);
});
