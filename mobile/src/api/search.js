export const searchApi = {
    find: (q) => ({ path: '/search', params: { q } }),
};
