/** The server that served the page. */
export const SERVER_URL: string = window.location.origin;
