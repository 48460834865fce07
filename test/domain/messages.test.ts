import { lastUnbrokenId, mergeMessages, type Message } from '@pannier/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const thread = Array.from({ length: 12 }, (_, index) => ({ id: index + 1 }) as Message);

test('whatever a socket drops, repeats or reorders, one fetch completes the thread', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...thread), { maxLength: 30 }), (delivered) => {
      const held = delivered.reduce<Message[]>((all, one) => mergeMessages(all, [one]), []);
      const fetched = thread.filter(({ id }) => id > lastUnbrokenId(held));
      expect(held).not.toContain(fetched[0]);
      expect(mergeMessages(held, fetched)).toEqual(thread);
    }),
    { seed: 7 },
  );
});
