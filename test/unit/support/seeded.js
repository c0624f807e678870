import fc from 'fast-check';

fc.configureGlobal({seed: 20270107, numRuns: 300});

export const forAll = (...property) => fc.assert(fc.property(...property));

export {fc};
