import { dayOf, extentOf, focusOf, formatDay, rangeAround, rowsOf, SCALES, ticksIn } from './timeline';

const rowsFor = (...spans) => rowsOf(spans.map(([startDate, endDate], id) => ({ id, startDate, endDate })));
const today = dayOf('2027-06-10');

test('a task with one date is one day long, and one with none is left out', () => {
    const rows = rowsFor([null, '2027-06-07'], [null, null], ['2027-06-03', null]);
    expect(rows.map(({ task, first, last }) => [task.id, last - first])).toEqual([
        [2, 0],
        [0, 0],
    ]);
});

test('it opens among the running tasks, not at an old one that runs throughout', () => {
    const rows = rowsFor(['2026-01-01', '2028-01-01'], ['2026-02-01', '2026-02-05'], ['2027-06-08', '2027-06-12']);
    expect(focusOf(rows, today)).toEqual({ index: 2, day: today });
    expect(focusOf(rows.slice(1, 2), today)).toEqual({ index: 0, day: dayOf('2026-02-01') });
});

test('a date in 9999 does not widen the chart past ten years', () => {
    const { first, last } = rangeAround(today, extentOf(rowsFor(['1900-01-01', '9999-12-31'])), 30);
    expect(last - first).toBeLessThan(3700);
});

test('weeks start on Monday, and months have their own lengths', () => {
    const ticks = (scale) =>
        ticksIn({ first: dayOf('2028-02-27'), last: dayOf('2028-03-01') }, SCALES[scale]).map(
            ({ first, days }) => `${formatDay(first, 'ddd D MMM')} +${days}`,
        );
    expect(ticks('week')).toEqual(['Mon 21 Feb +7', 'Mon 28 Feb +7']);
    expect(ticks('month')).toEqual(['Tue 1 Feb +29', 'Wed 1 Mar +31']);
});
