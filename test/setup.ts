import fc from 'fast-check';

// A fixed seed makes every property test reproducible.
fc.configureGlobal({ seed: 20270108 });

afterEach(() => {
  if (jest.isMockFunction(console.warn)) {
    console.warn.mockRestore();
  }
});
