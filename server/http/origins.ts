/** Where Capacitor serves the app from, on iOS and on Android. The web app shares our origin. */
export const APP_ORIGINS = ['capacitor://localhost', 'https://localhost'];
