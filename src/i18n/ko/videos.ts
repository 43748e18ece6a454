import type { videos as english } from '../en/videos';
import type { Translation } from '../translation';

export const videos: Translation<typeof english> = {};
