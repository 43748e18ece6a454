import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { Song } from '../../../src/songs/song';
import { SongTitle } from '../../../src/ui/components/SongTitle';
import { buildSong } from '../../support/build-song';
import { createTestEnvironment } from '../../support/create-test-environment';
import { renderWithProviders } from '../../support/render-app';

async function renderTitle(fields: Partial<Song>, deviceLocale?: string): Promise<void> {
  await renderWithProviders(
    <SongTitle song={{ ...buildSong(), ...fields }} />,
    createTestEnvironment({ deviceLocale }),
  );
}

it('sets the subtitle in smaller type', async () => {
  await renderTitle({ title: '괴짜(Freak)', mainTitle: '괴짜', subtitle: 'Freak' });

  expect(screen.getByText('(Freak)')).toHaveStyle({ fontSize: 13 });
});

it('sets the version label in smaller type', async () => {
  await renderTitle({ title: '좋아 MR', mainTitle: '좋아', versionLabel: 'MR' });

  expect(screen.getByText('MR')).toHaveStyle({ fontSize: 12 });
});

it('shows a title without parts whole', async () => {
  await renderTitle({ title: '응급실(쾌걸춘향OST)', workId: undefined });

  expect(screen.getByText('응급실(쾌걸춘향OST)')).toHaveStyle({ fontSize: 16 });
});

it('romanizes a Hangul title in the English interface', async () => {
  await renderTitle({ title: '밤편지' });

  expect(screen.getByText('Bampyeonji')).toBeOnTheScreen();
});

it('shows the Korean reading in the Korean interface', async () => {
  await renderTitle({ title: '紅蓮華', koreanTitle: '구렌게' }, 'ko-KR');

  expect(screen.getByText('구렌게')).toBeOnTheScreen();
});

it('lets a line break only between words', async () => {
  await renderTitle({ title: '좋은날', mainTitle: '좋은 날' });

  const expectedText = Platform.OS === 'android' ? '좋\u2060은\u2060 날\u2060' : '좋은 날';
  expect(screen.getByText(expectedText)).toHaveProp('lineBreakStrategyIOS', 'hangul-word');
});

it('shows the Latin alias of a Japanese title in the English interface', async () => {
  await renderTitle({ title: '雪の華', titleAliases: ['유키노 하나', 'Yuki no Hana'] });

  expect(screen.getByText('Yuki no Hana')).toBeOnTheScreen();
});
