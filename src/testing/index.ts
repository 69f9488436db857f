export { apiMock, getRequestBodies } from './api-mock';
export { buildErrorBody, buildMemberSummary, buildViewer } from './builders';
export { createFakeAdapters } from './fake-adapters';
export { pressButton } from './press-button';
export { renderScreen } from './render-screen';
