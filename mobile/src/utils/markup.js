class Markup {
    constructor(text) {
        this.toString = () => text;
    }
}

function render(value) {
    if (Array.isArray(value)) return value.map(render).join('');
    if (value instanceof Markup) return String(value);
    return String(value === false ? '' : (value ?? '')).replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

/** A template of HTML in which every value is escaped, unless it is itself made by `markup`. */
export const markup = (parts, ...values) =>
    new Markup(parts.map((part, index) => part + render(values[index])).join(''));
