export const PREVIEW_PORT = Number(process.env.E2E_PREVIEW_PORT ?? 8100);
export const API_PORT = Number(process.env.E2E_API_PORT ?? 3100);
export const API_URL = `http://localhost:${API_PORT}`;
