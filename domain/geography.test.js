import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceM, readCoordinate, readMetres, splitCoordinates } from './geography.js';

test('distances hold over a continent and across the date line', () => {
    const km = (from, to) => Math.round(distanceM(from, to) / 1000);
    assert.equal(km({ lat: 0, lng: 0 }, { lat: 90, lng: 0 }), 10_008);
    assert.equal(km({ lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 }), 344);
    assert.equal(km({ lat: 0, lng: 179.995 }, { lat: 0, lng: -179.995 }), 1);
});

test('coordinates are read as people type and paste them', () => {
    const read = (typed, axis = 'lat') => Number(readCoordinate(typed, axis).value?.toFixed(4));
    for (const typed of [
        ' 37.5665 ',
        '+37.5665',
        '３７．５６６５',
        '37.5665°',
        '37.5665° N',
        'n37.5665',
        `37°33'59.4"N`,
    ])
        assert.equal(read(typed), 37.5665, typed);
    for (const typed of ['-0.5', '−0.5', '0.5 S', '-0°30′', `0° 30' 0" s`]) assert.equal(read(typed), -0.5, typed);
    assert.equal(read('122.4194 W', 'lng'), -122.4194);
    assert.equal(read('0'), 0);
});

test('a coordinate that cannot be read gets its cause', () => {
    const errorOf = (typed, axis = 'lat') => readCoordinate(typed, axis).error;
    assert.match(errorOf('37,5665'), /not a comma/);
    assert.match(errorOf('126,978', 'lng'), /not a comma/);
    assert.match(errorOf('126.978'), /from -90 to 90/);
    assert.match(errorOf('26.978 E'), /N or S, not E/);
    assert.match(errorOf('-33.8 S'), /not both/);
    assert.match(errorOf('37.5665, 126.978'), /only the latitude/);
    for (const typed of ['', 'N', 'Seoul', '1e1', `37°75'`, '37.5.6']) assert.match(errorOf(typed), /like 37/, typed);
});

test('a pasted pair is split, and a single coordinate is not', () => {
    for (const typed of ['37.5665, -126.978', '37.5665,-126.978', '(37.5665, -126.978)', '37.5665 -126.978'])
        assert.deepEqual(splitCoordinates(typed), { lat: '37.5665', lng: '-126.978' }, typed);
    assert.deepEqual(splitCoordinates(`37°33'59.4"N 126°58'40.8"E`), { lat: `37°33'59.4"N`, lng: `126°58'40.8"E` });
    for (const typed of ['37.5665', '37,5665', '37.5665° N', `37° 33' 59.4" N`])
        assert.equal(splitCoordinates(typed), null);
});

test('a radius may carry its unit', () => {
    const values = ['150', ' 150m', '150 Metres', '１５０', '0.15 km', '1,000'].map((typed) => readMetres(typed).value);
    assert.deepEqual(values, [150, 150, 150, 150, 150, 1000]);
    assert.match(readMetres('0,5 km').error, /not a comma/);
    assert.match(readMetres('300 ft').error, /only a number/);
});
