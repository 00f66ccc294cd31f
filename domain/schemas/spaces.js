import { z } from 'zod';
import { date, email, id, memberIds, name, text } from './fields.js';
import { containerSetFields } from './status.js';

export const SPACE_KINDS = ['customer', 'partner'];
export const SHAREABLE_TYPES = ['task', 'file'];
export const MOST_GUESTS_AT_ONCE = 50;

const spaceName = name('Enter a name for the space');
const kind = z.enum(SPACE_KINDS, 'Choose customer or partner');

export const newSpaceSchema = z.object({
    id: id.optional(),
    name: spaceName,
    kind: kind.default('customer'),
    statusSetId: id.nullish(),
    memberIds: memberIds.default([]),
});

/** Staff change by difference, so two editors never undo each other. */
export const spaceEditSchema = z.object({
    name: spaceName.optional(),
    kind: kind.optional(),
    archived: z.boolean().optional(),
    ...containerSetFields,
    addMemberIds: memberIds.default([]),
    removeMemberIds: memberIds.default([]),
});

/** The last day of a guest's access, in the workspace's time zone. */
const accessEndsOn = date.nullable();

export const guestInviteSchema = z.object({ id: id.optional(), email, accessEndsOn: accessEndsOn.default(null) });

/** Reads addresses as people paste them: one to a line, or with commas, or as `Ana Ruiz <ana@example.com>`. */
export function addressesIn(pasted) {
    const typed = pasted
        .normalize('NFKC')
        .split(/[;\n]/)
        .flatMap((line) => {
            const words = line.split(/[\s,、]+|(?=<)/).filter(Boolean);
            // Beside an address in brackets, the words that look nothing like one are a name.
            return line.includes('<') ? words.filter((word) => /^<|^[^"]*(@|\w\.\w\w)[^"]*$/.test(word)) : words;
        });
    return [...new Set(typed.map((address) => address.toLowerCase().replace(/^<?(mailto:)?|>$/g, '')))];
}

const NO_ADDRESS = 'Enter at least one email address';

const addresses = text(5000, NO_ADDRESS).superRefine((pasted, context) => {
    const all = addressesIn(pasted);
    const wrong = all.find((address) => !email.safeParse(address).success);
    const message =
        (all.length === 0 && NO_ADDRESS) ||
        (wrong && `“${wrong}” is not an email address like name@company.com`) ||
        (all.length > MOST_GUESTS_AT_ONCE && `Invite at most ${MOST_GUESTS_AT_ONCE} guests at once`);
    if (message) context.addIssue({ code: 'custom', message });
});

export const guestListSchema = z.object({ emails: addresses, accessEndsOn: accessEndsOn.default(null) });

export const guestEditSchema = z.object({ accessEndsOn });

export const shareSchema = z.object({ itemType: z.enum(SHAREABLE_TYPES, 'Share a task or a file'), itemId: id });
