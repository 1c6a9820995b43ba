import fc from 'fast-check';

const index = fc.nat(7);

export const CONNECTION_FAULTS = [
  'lostRequest',
  'lostResponse',
  'delayedResponse',
  'serverError',
  'captivePortal',
];

function defineStep(weight, name, fields = {}) {
  return {
    weight,
    arbitrary: fc.record({ name: fc.constant(name), clientIndex: fc.nat(1), ...fields }),
  };
}

/** `faults` are the outcomes of a request other than success. */
export function createStepsArbitrary(faults) {
  return fc.array(
    fc.oneof(
      defineStep(16, 'makeEdit', { typeIndex: fc.noBias(fc.nat(999)), index }),
      defineStep(7, 'settleRequest', { outcome: fc.constant('success'), index }),
      defineStep(5, 'settleRequest', { outcome: fc.constantFrom(...faults), index }),
      defineStep(2, 'setNetwork', { isOnline: fc.constantFrom(true, true, false) }),
      defineStep(2, 'advanceTime', { delayMs: fc.constantFrom(2000, 8000, 130_000) }),
      defineStep(1, 'refetchState'),
      defineStep(1, 'expireAccessTokens'),
      defineStep(1, 'revokeSessions'),
      defineStep(2, 'killApp', { writeCount: fc.nat(4) }),
    ),
    { maxLength: 40, size: 'max' },
  );
}
