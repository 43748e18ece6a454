import { getMainTitle, type Song, type SongSummary } from '../songs/song';

const KARAOKE_KEYWORD = '노래방';
// GET /videos accepts 300 code points, including the keyword.
const MAX_SUBJECT_LENGTH = 290;

/** A saved song can lack the fields that the server derives. */
export type VideoSong = SongSummary & Partial<Pick<Song, 'mainTitle' | 'performers'>>;

/** What to search videos for: a song, or the text of "Search videos instead". */
export type VideoSource =
  | {
      song: VideoSong;
      /** Asks for the original recording instead of a karaoke track. */
      isOriginal?: boolean;
      query?: undefined;
    }
  | { song?: undefined; isOriginal?: undefined; query: string };

/** Returns the song with which the videos of `source` can be saved. Originals cannot. */
export function getKaraokeSong({ song, isOriginal }: VideoSource): VideoSong | undefined {
  return isOriginal ? undefined : song;
}

/** Returns `응급실 izi 노래방` for both `응급실(쾌걸춘향OST)` and `응급실 (드라마"쾌걸춘향")`. */
export function buildVideoQuery({ song, isOriginal, query }: VideoSource): string {
  const words = song
    ? [getMainTitle(song), song.performers?.[0]?.name ?? song.artist]
    : query.split(/\s+/).filter(word => word !== KARAOKE_KEYWORD);
  const subject = Array.from(words.join(' ').trim()).slice(0, MAX_SUBJECT_LENGTH).join('');
  return isOriginal ? subject : `${subject} ${KARAOKE_KEYWORD}`;
}
