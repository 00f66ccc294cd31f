import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { format } from 'node:util';
import { Dimensions } from 'react-native';
import App from '../../App';
import { accountApi } from '../../src/api/account';
import { chooseServer } from '../../src/store/serverAddress';
import { signInBy, useSession } from '../../src/store/session';
import { phoneHardware } from './hardware';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };

configure({ asyncUtilTimeout: 20_000 });

/** The library would print the whole tree, which hides the one thing worth knowing: what the screen said. */
function onTimeout(error) {
    const texts = screen
        .queryAllByText(/./)
        .map(({ props }) => props.children)
        .filter((text) => typeof text === 'string');
    return new Error(`${error.message.split('\n')[0]}\nOn screen: ${texts.join(' | ')}`);
}

let complaints;

beforeEach(() => {
    complaints = [];

    // A real server answers when it likes, so updates cannot all happen inside `act`.
    jest.spyOn(console, 'error').mockImplementation(
        (...words) => /not wrapped in act|support act/.test(words[0]) || complaints.push(format(...words)),
    );
});

afterEach(async () => {
    await useSession.getState().workspace?.close();
    useSession.setState(useSession.getInitialState());
    phoneHardware.disk.clear();
    phoneHardware.keychain.clear();
    expect([...new Set(complaints)]).toEqual([]);
});

/** The whole app as a phone starts it. With a `person`, it is signed in to their server first. */
export async function launchApp(person, size = PHONE) {
    const window = { ...size, scale: 2, fontScale: 1 };
    Dimensions.set({ window, screen: window });
    render(<App />);
    await see('Find your team');
    if (!person) return;
    await act(() => chooseServer(person.url));
    await act(() => signInBy(accountApi.signIn({ email: person.email, password: person.password })));
}

export async function tap(name, role = 'button') {
    const target = (await screen.findAllByRole(role, { name, disabled: false }, { onTimeout })).at(-1);
    await act(async () => fireEvent.press(target));
}

export async function fill(fields) {
    for (const [label, text] of Object.entries(fields)) {
        const input = (await screen.findAllByLabelText(label, {}, { onTimeout })).at(-1);
        await act(async () => fireEvent.changeText(input, text));
    }
}

export const see = async (text, options) =>
    expect(await screen.findAllByText(text, options, { onTimeout })).not.toHaveLength(0);

/** Waits until `query` finds nothing. A matcher that is given an element takes seconds to print it at each try. */
export const expectGone = (query) => waitFor(() => expect([query() ?? []].flat().length).toBe(0), { onTimeout });
