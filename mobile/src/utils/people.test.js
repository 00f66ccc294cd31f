import { initialsOf } from './people';

test('initials pass over a remark in brackets', () => {
    expect(['Sam Lee (guest)', '김지호 (left)', '(none)'].map(initialsOf)).toEqual(['SL', '김', '(']);
});
