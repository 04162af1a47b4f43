import fc from 'fast-check';
import { expect, it } from 'vitest';
import { orders } from '../../src/models/order.model.ts';
import { LONG_TEST_OPTIONS } from '../support/serverProcess.ts';
import { assertInvariants } from './support/shopInvariants.ts';
import { applyOperation, operationArbitrary } from './support/shopOperations.ts';
import { createSimulation, listRows } from './support/shopSimulation.ts';

const sequenceArbitrary = fc.array(operationArbitrary, { maxLength: 80, size: 'max' });

it.each([1, 2, 3])(
  'conserves stock and points through random operations (seed %i)',
  LONG_TEST_OPTIONS,
  (seed) => {
    const reachedOutcomes = new Set();

    const property = fc.property(sequenceArbitrary, (operations) => {
      const simulation = createSimulation();
      for (const operation of operations) {
        applyOperation(simulation, operation);
        assertInvariants(simulation);
      }
      for (const { state, flags } of listRows(simulation.context, orders)) {
        reachedOutcomes.add(state);
        flags.forEach((flag) => reachedOutcomes.add(flag.reason));
      }
      simulation.context.database.$client.close();
    });
    fc.assert(property, { seed, numRuns: 70 });

    // The property would also hold if every operation were refused.
    expect(reachedOutcomes).toEqual(
      new Set([
        'pending',
        'expired',
        'replaced',
        'paid',
        'shipped',
        'cancelled',
        'missingStock',
        'missingPoints',
        'missingPrize',
        'shippedAfterCancellation',
      ]),
    );
  },
);
