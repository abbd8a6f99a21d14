// Paths and cookie names that the preview host and the browser share.

/** The app's traffic, which the simulated network can block. */
export const API_PATH = '/api';
export const INBOX_PATH = '/inbox';
/** A POST closes the calling device's open API connections. */
export const DISCONNECT_PATH = '/disconnect';
export const PDF_FONTS_PATH = '/pdf-fonts/';

export const DEVICE_ID_COOKIE = 'voltagoraDeviceId';
export const CONNECTION_COOKIE = 'voltagoraConnection';
