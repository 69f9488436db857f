export { apiMock, getRequestBodies } from './api-mock';
export { buildErrorBody, buildMemberSummary, buildViewer } from './builders';
export { createFakeAdapters } from './fake-adapters';
export { renderScreen } from './render-screen';
