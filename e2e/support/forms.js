/** Adds a field in the form builder. */
export async function addField(device, label, type, { options, isOptional } = {}) {
    await device.button('Add a field').click();
    await device.fill({ Label: label });
    await device.role('radio', type).click();
    if (options) await device.fill({ Options: options });
    if (isOptional) await device.role('radio', 'Optional').click();
    await device.button('Add to the form').click();
}

/** The message beneath one field. */
export const errorOf = (device, label) => device.field(label).locator('../..').getByRole('alert');
