import { expect } from '@playwright/test';

export const bar = (device) => device.page.getByTestId('gantt-bar');

export const boxOfDay = (device, date) => device.page.getByTestId(`gantt-tick-${date}`).boundingBox();

/** The bar must start at the left of one day on the axis and end at the right of another. */
export async function expectBarOver(device, firstDate, lastDate) {
    await expect(bar(device)).toBeInViewport({ ratio: 1 });
    await expect(async () => {
        const [drawn, first, last] = [
            await bar(device).boundingBox(),
            await boxOfDay(device, firstDate),
            await boxOfDay(device, lastDate),
        ];
        expect(drawn.x).toBeCloseTo(first.x, 0);
        expect(drawn.x + drawn.width).toBeCloseTo(last.x + last.width, 0);
    }).toPass({ timeout: 10_000 });
}
