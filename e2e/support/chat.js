import { expect } from '@playwright/test';

/** Opens a message's menu with a long press, as a finger would, and chooses from it. */
export async function chooseOn(device, text, choice) {
    await expect(device.role('dialog')).toHaveCount(0);
    await device
        .message(text)
        .last()
        .getByTestId('bubble')
        .click({ delay: 600, position: { x: 8, y: 12 } });
    await device.button(choice).click();
}

export async function chooseOption(device, choice) {
    await device.button('Chat options').click();
    await device.button(choice).click();
}

/** Sends `count` numbered messages through the socket, in order. */
export async function fillThread(person, threadId, count, textOf = (n) => `Message ${n}.`) {
    const socket = await person.connect();
    const acks = await Promise.all(
        Array.from({ length: count }, (_, n) => socket.sendMessage(threadId, textOf(n + 1))),
    );
    socket.close();
    return acks.map(({ message }) => message);
}
