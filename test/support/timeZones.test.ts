import { JANUARY_UTC_OFFSETS, setTimeZone, TIME_ZONES } from './timeZones';

function getJanuaryOffsetMin(): number {
  return (Date.UTC(2027, 0, 15) - new Date(2027, 0, 15).getTime()) / 60_000;
}

const HOST_OFFSET_MIN = getJanuaryOffsetMin();

describe('setTimeZone', () => {
  it.each(TIME_ZONES)('gives Date the offset of %s', (timeZone) => {
    setTimeZone(timeZone);

    expect(getJanuaryOffsetMin()).toBe(JANUARY_UTC_OFFSETS[timeZone]);
  });

  it('applies clock changes: midnight does not exist in Santiago on 5 September 2027', () => {
    setTimeZone('America/Santiago');

    expect(new Date('2027-09-05T00:00').getHours()).toBe(1);
  });

  it('does not leak into the next test', () => {
    expect(getJanuaryOffsetMin()).toBe(HOST_OFFSET_MIN);
  });
});
