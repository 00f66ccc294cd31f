export const TYPE_ICONS = {
    text: 'type',
    number: 'hash',
    date: 'calendar',
    choice: 'disc',
    multiChoice: 'check-square',
    file: 'paperclip',
    signature: 'edit-3',
};

const CATEGORY_ICONS = new Map([
    ['Sales', 'trending-up'],
    ['Resources', 'box'],
    ['Purchase requests', 'shopping-cart'],
    ['Customer records', 'users'],
    ['Surveys', 'bar-chart-2'],
    ['Work logs', 'clock'],
    ['Inquiries', 'help-circle'],
]);

export const iconOfCategory = (category) => CATEGORY_ICONS.get(category) ?? 'clipboard';
