export const DEFAULT_API_PORT = 8000;
export const DEFAULT_METRO_PORT = 8081;
export const DEFAULT_PREVIEW_PORT = 5173;
