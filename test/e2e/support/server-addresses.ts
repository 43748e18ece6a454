const FIRST_PORT = Number(process.env.HANGOK_E2E_PORT ?? 8010);

export interface ServerAddresses {
  apiPort: number;
  apiUrl: string;
  previewPort: number;
  previewUrl: string;
}

/** Returns the addresses of one API and preview pair. All tests share `pairIndex` 0. */
export function getServerAddresses(pairIndex: number): ServerAddresses {
  const apiPort = FIRST_PORT + 2 * pairIndex;
  const previewPort = apiPort + 1;
  return {
    apiPort,
    apiUrl: `http://127.0.0.1:${apiPort}`,
    previewPort,
    previewUrl: `http://127.0.0.1:${previewPort}`,
  };
}
