import { expect } from '@playwright/test';
import axe from 'axe-core';

/**
 * What axe rates serious or worse on the page as it now stands, with one rule narrowed. axe takes every word on a card
 * for its label, and wants them all in its name. Here one line of words will do, and initials and counts are not words.
 */
export async function accessibilityFaults({ page }) {
    if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
    return page.evaluate(async () => {
        function isNamedByALine({ ariaLabel, innerText }) {
            const lines = innerText.split('\n').filter((line) => /\p{L}{3}/u.test(line));
            return lines.length === 0 || lines.some((line) => ariaLabel?.toLowerCase().includes(line.toLowerCase()));
        }
        const { violations } = await window.axe.run({ resultTypes: ['violations'], preload: false, elementRef: true });
        return violations
            .filter(({ impact }) => ['serious', 'critical'].includes(impact))
            .flatMap(({ id, nodes }) =>
                nodes
                    .filter(({ element }) => id !== 'label-content-name-mismatch' || !isNamedByALine(element))
                    .slice(0, 1)
                    .map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
            );
    });
}

export const expectAccessible = async (device) => expect(await accessibilityFaults(device)).toEqual([]);
