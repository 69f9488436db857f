export { registerSessionCleanup } from './member-data';
export { refreshViewer } from './observe-session';
export { clearSession, signIn, signOut } from './session';
export { getSessionToken, useSessionToken } from './token';
export { setViewer, useViewer } from './viewer';
