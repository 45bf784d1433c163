declare module 'moment/locale/de.js';
