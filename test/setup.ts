import fc from 'fast-check';
import { failOnConsoleOutput } from './captureWarnings';

// A fixed seed makes every property test reproducible.
fc.configureGlobal({ seed: 20270108 });

failOnConsoleOutput();
