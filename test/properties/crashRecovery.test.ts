import process from 'node:process';

import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';

import { findInconsistency } from '@app/data/backup/findInconsistency';
import { userDataSchema } from '@app/data/entities';
import { operations } from '@app/redux/userDataSlice';
import { buildList, buildStore, NOW } from '@test/factories';

import { actionFactories, type ActionName } from './actionFactories';
import { createCrashSimulator, WRITE_LATENCY_MS } from './createCrashSimulator';
import { randomValuesArbitrary, resolveOperationInput } from './operationInput';

const OPERATION_COUNT = Number(process.env.CRASH_TEST_OPERATIONS ?? 1_000);
const OPERATIONS_PER_RUN = 200;
const TIMEOUT_MS_PER_OPERATION = 120;

// Sequential ids make the storage keys, and so a failure, reproducible.
let mockIdCount = 0;
jest.mock('uuid', () => ({ v4: () => `id-${(mockIdCount += 1)}` }));

const actionNames = Object.keys(actionFactories) as ActionName[];
const frequentActionNames: ActionName[] = [
  'addListItems',
  'checkItem',
  'setPurchasePrice',
  'updateListItem',
];

/** Generates `true` once in `period` values on average. */
function createRareFlagArbitrary(period: number): fc.Arbitrary<boolean> {
  return fc.integer({ min: 1, max: period }).map(value => value === period);
}

const stepArbitrary = fc.record({
  actionName: fc.oneof(
    { arbitrary: fc.constantFrom(...actionNames), weight: 2 },
    { arbitrary: fc.constantFrom(...frequentActionNames), weight: 1 },
  ),
  values: randomValuesArbitrary,
  /** The time until the next step, in which writes and retries proceed. */
  elapsedMs: fc.constantFrom(
    0,
    1,
    WRITE_LATENCY_MS,
    5 * WRITE_LATENCY_MS,
    5000,
  ),
  isDiskFull: createRareFlagArbitrary(5),
  shouldRestart: createRareFlagArbitrary(15),
  shouldSkipDays: createRareFlagArbitrary(20),
});

const stepsArbitrary = fc.array(stepArbitrary, {
  minLength: OPERATIONS_PER_RUN,
  maxLength: OPERATIONS_PER_RUN,
});

it('generates every user operation', () => {
  expect(actionNames).toEqual(expect.arrayContaining(Object.keys(operations)));
});

it(
  `reloads a consistent prefix of ${OPERATION_COUNT} operations at every write boundary`,
  async () => {
    const property = fc.asyncProperty(stepsArbitrary, async steps => {
      mockIdCount = 0;
      jest.useFakeTimers({ now: new Date(NOW) });
      const simulator = await createCrashSimulator({
        lists: [buildList(), buildList({ name: 'Party' })],
        stores: [buildStore()],
      });
      let backup = simulator.getState().userData;

      for (const step of steps) {
        const input = resolveOperationInput(
          step.values,
          simulator.getState().userData,
          backup,
        );
        const action = actionFactories[step.actionName](input);
        if (action) simulator.dispatch(action);

        const { userData } = simulator.getState();
        expect(findInconsistency(userData)).toBeUndefined();
        expect(userDataSchema.safeParse(userData).error).toBeUndefined();

        simulator.setWriteError(
          step.isDiskFull ? new Error('disk is full') : undefined,
        );
        await jest.advanceTimersByTimeAsync(step.elapsedMs);
        await simulator.verifyWriteBoundaries();

        if (step.shouldRestart) await simulator.restartApp();
        if (step.shouldSkipDays) {
          backup = userData;
          jest.setSystemTime(Date.now() + 9 * millisecondsInDay);
        }
      }

      simulator.setWriteError(undefined);
      await jest.runAllTimersAsync();
      await simulator.verifyWriteBoundaries();
      expect(await simulator.loadStoredState()).toEqual(simulator.getState());
    });

    await fc.assert(property, {
      seed: 7,
      numRuns: Math.ceil(OPERATION_COUNT / OPERATIONS_PER_RUN),
      unbiased: true,
      endOnFailure: true,
    });
  },
  OPERATION_COUNT * TIMEOUT_MS_PER_OPERATION,
);
