import fc from 'fast-check';

const which = fc.nat(1);
const pauseMs = fc.nat(25);
const event = <Type extends string, Fields>(weight: number, type: Type, fields = {} as Fields) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), ...fields }) as fc.Arbitrary<any>,
});

const eventArbitrary = fc.oneof(
  event(4, 'accept'),
  event(16, 'tap', { which, twice: fc.boolean(), withPin: fc.boolean() }),
  event(1, 'giveUp', { which }),
  event(2, 'tapAndDie', { which, ticks: fc.nat(30) }),
  event(1, 'alert'),
  event(3, 'move'),
  event(2, 'cancel', { which }),
  event(2, 'loseSignal'),
  event(3, 'findSignal'),
  event(4, 'spoil', {
    fates: fc.array(fc.constantFrom('request lost', 'reply lost', 'reply lost', 'portal', 'slow'), {
      minLength: 1,
      maxLength: 4,
    }),
  }),
  event(2, 'restart'),
  event(1, 'revokeToken'),
  event(5, 'pause', { pauseMs }),
);

/** What happens to one rider in one shift. */
export const shiftArbitrary = fc.record({
  clockAheadMin: fc.constantFrom(0, 0, 10, -10),
  events: fc.array(eventArbitrary, { minLength: 15, maxLength: 40, size: 'max' }),
});

export type Shift = typeof shiftArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
