import { fontFamilies } from '../../src/ui/theme/typography';

export const FONT_FILE_NAMES = Object.values(fontFamilies).map(family => `${family}.otf`);
