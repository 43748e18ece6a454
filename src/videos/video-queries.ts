import type { VideoRef, VideoSearch } from '../services/video-search';
import type { SongSummary } from '../songs/song';

const KARAOKE_KEYWORD = '노래방';
// GET /videos accepts 300 code points, including the keyword.
const MAX_SUBJECT_LENGTH = 290;
// The innermost bracketed text. Song lists truncate long titles, so the closing bracket is optional.
const ANNOTATION_PATTERN = /[([（【][^()[\]（）【】]*([)\]）】]|$)/;

type SongName = Pick<SongSummary, 'title' | 'artist'>;

function appendKaraokeKeyword(subject: string): string {
  return `${Array.from(subject).slice(0, MAX_SUBJECT_LENGTH).join('')} ${KARAOKE_KEYWORD}`;
}

/** Removes annotations such as `(도깨비 OST)` and `(Feat.개코)`, unless nothing else remains. */
function removeAnnotations(text: string): string {
  const remainder = text.replace(ANNOTATION_PATTERN, ' ').replace(/\s+/g, ' ').trim();
  return remainder === text || remainder === '' ? text : removeAnnotations(remainder);
}

export function buildSongQuery({ title, artist }: SongName): string {
  return appendKaraokeKeyword(`${title} ${artist}`);
}

export async function searchSongVideos(
  videoSearch: VideoSearch,
  song: SongName,
): Promise<VideoRef[]> {
  const query = buildSongQuery(song);
  const videos = await videoSearch.search(query);
  const fallbackQuery = buildSongQuery({
    title: removeAnnotations(song.title),
    artist: removeAnnotations(song.artist),
  });
  return videos.length > 0 || fallbackQuery === query ? videos : videoSearch.search(fallbackQuery);
}

export function searchVideosByText(videoSearch: VideoSearch, text: string): Promise<VideoRef[]> {
  const words = text.split(/\s+/).filter(word => word !== KARAOKE_KEYWORD);
  return videoSearch.search(appendKaraokeKeyword(words.join(' ')));
}
