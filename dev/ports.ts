export const apiPort = Number(process.env.API_PORT ?? 8080);
export const appPort = Number(process.env.APP_PORT ?? 8081);
