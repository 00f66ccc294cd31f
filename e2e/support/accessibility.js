import { expect } from '@playwright/test';
import axe from 'axe-core';

/** What axe rates serious or worse on the page as it now stands. */
export async function accessibilityFaults({ page }) {
    if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
    return page.evaluate(async () => {
        const { violations } = await window.axe.run({ resultTypes: ['violations'], preload: false });
        return violations
            .filter(({ impact }) => ['serious', 'critical'].includes(impact))
            .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
    });
}

export const expectAccessible = async (device) => expect(await accessibilityFaults(device)).toEqual([]);
