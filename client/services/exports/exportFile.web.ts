// expo-print cannot create a file in a browser, so the server renders every export.
export { exportOnServer as exportFile } from './exportOnServer';
