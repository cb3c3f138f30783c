/** A client offers this subprotocol followed by its access token, which keeps the token out of URLs and logs. */
export const SOCKET_PROTOCOL = 'bearer';

/** The server closes a socket that sends a larger message. */
export const MAX_SOCKET_MESSAGE_BYTES = 64 * 1024;
