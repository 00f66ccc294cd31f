export const SITE_TYPES = ['web', 'shop', 'booking', 'education'];

export const REQUEST_KINDS = ['order', 'application', 'inquiry'];

export const REQUEST_STATES = ['new', 'in_progress', 'done', 'cancelled'];

/** What a request is taken to be when its site does not say. */
export const USUAL_KIND = { web: 'inquiry', shop: 'order', booking: 'application', education: 'application' };
