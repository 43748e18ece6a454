export const API_PORT = Number(process.env.HANGOK_E2E_PORT ?? 8010);
export const PREVIEW_PORT = API_PORT + 1;
export const FIRST_ISOLATED_API_PORT = API_PORT + 2;

export function getLoopbackUrl(port: number): string {
  return `http://127.0.0.1:${port}`;
}
