// Reach the code that uses the crypto libraries only through a dynamic import of this module.
// Metro moves any module that two lazy chunks share into the web app's first load.
export { fetchSentMessages } from './sentMessages';
export { startChats } from './startChats';
