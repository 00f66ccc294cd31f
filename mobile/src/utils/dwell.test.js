import { BATCH_MS, createDwellWatch, READ_AFTER_MS } from './dwell';

let batches;
let watch;

beforeEach(() => {
    jest.useFakeTimers();
    batches = [];
    watch = createDwellWatch((ids) => batches.push(ids));
});

afterEach(() => jest.useRealTimers());

function showFor(ms, ids) {
    watch.show(ids);
    jest.advanceTimersByTime(ms);
}

test('glances do not add up to a second', () => {
    for (let glance = 0; glance < 3; glance++) {
        showFor(READ_AFTER_MS - 1, ['a']);
        showFor(1, []);
    }
    watch.stop();
    expect(batches).toEqual([]);
});

test('a row keeps its time while others come and go, and is reported once', () => {
    showFor(600, ['a', 'b']);
    showFor(400, ['a', 'c']);
    showFor(BATCH_MS, []);
    showFor(5000, ['a']);
    expect(batches).toEqual([['a']]);
});

test('rows read together make one batch, and leaving the screen sends what was read', () => {
    showFor(100, ['a', 'b']);
    showFor(READ_AFTER_MS + BATCH_MS, ['a', 'b', 'c']);
    showFor(READ_AFTER_MS, ['d']);
    watch.stop();
    expect(batches).toEqual([['a', 'b', 'c'], ['d']]);
});
