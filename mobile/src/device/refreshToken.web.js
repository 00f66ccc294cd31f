/** In a browser the server keeps the token in an HttpOnly cookie, which this header asks for. */
export const refreshToken = {
    headers: { 'X-Session': 'cookie' },
    read: async () => undefined,
    save: async () => {},
    forget: async () => {},
};
