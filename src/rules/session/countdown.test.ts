import type { Countdown } from '@/types/sessionDraft';

import { checkSet, endPhase, extendPhase, getRemainingSec, uncheckSet } from './countdown';

const REST: Countdown = {
  setKey: '0:0',
  label: 'Sled push',
  startedAtMs: 0,
  workSec: 0,
  restSec: 90,
};
const WORK: Countdown = { ...REST, workSec: 40, restSec: 20 };

describe('getRemainingSec', () => {
  it('leaves 30 s of a 90 s rest after 60 s', () => {
    expect(getRemainingSec(REST, 60_000)).toBe(30);
  });

  it('stops at zero', () => {
    expect(getRemainingSec(REST, 600_000)).toBe(0);
  });

  it('never exceeds the duration when the clock moves back', () => {
    expect(getRemainingSec(REST, -600_000)).toBe(90);
  });

  it('counts timed work before its rest', () => {
    expect(getRemainingSec(WORK, 10_000)).toBe(30);
  });
});

describe('checkSet', () => {
  it('checks the set and starts its rest', () => {
    expect(checkSet(REST, 5000)).toEqual({
      checkedSets: { '0:0': true },
      countdown: { ...REST, startedAtMs: 5000 },
    });
  });

  it('starts no countdown for a set without rest', () => {
    expect(checkSet({ ...REST, restSec: 0 }, 5000).countdown).toBeNull();
  });
});

describe('uncheckSet', () => {
  it('cancels the rest that the set started', () => {
    expect(uncheckSet('0:0', REST)).toEqual({ checkedSets: { '0:0': false }, countdown: null });
  });

  it('keeps the rest of another set', () => {
    expect(uncheckSet('0:1', REST)).toEqual({ checkedSets: { '0:1': false } });
  });
});

describe('extendPhase', () => {
  it('adds 15 s to a rest', () => {
    expect(extendPhase(REST).countdown).toEqual({ ...REST, restSec: 105 });
  });

  it('adds 15 s to timed work and not to its rest', () => {
    expect(extendPhase(WORK).countdown).toEqual({ ...WORK, workSec: 55 });
  });
});

describe('endPhase', () => {
  it('clears a rest', () => {
    expect(endPhase(REST, 10_000)).toEqual({ countdown: null });
  });

  it('checks the set when its timed work ends', () => {
    expect(endPhase(WORK, 40_000).checkedSets).toEqual({ '0:0': true });
  });

  it('starts the rest at once when the work is skipped', () => {
    expect(endPhase(WORK, 10_000).countdown?.startedAtMs).toBe(10_000);
  });

  it('starts the rest from the end of work that finished while the phone was locked', () => {
    expect(endPhase(WORK, 55_000).countdown?.startedAtMs).toBe(40_000);
  });
});
