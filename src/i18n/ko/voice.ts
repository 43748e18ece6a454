import type { voice as english } from '../en/voice';
import type { Translation } from '../translation';

export const voice: Translation<typeof english> = {};
