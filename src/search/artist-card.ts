import { normalizeText } from '../songs/normalize';
import type { Performer } from '../songs/song';
import { getRowSong, type BrandIndex } from './brand-index';
import { encodeInitials } from './hangul';
import { getOriginalRow, listPerformerRows } from './index/search-index';
import { isMatchAt, type Pattern } from './pattern';
import { findLikeliestMatch, getUnlikeliness, Tier, type Match } from './ranking';
import { listPerformerNames } from './song-names';

const CARD_SONG_COUNT = 3;
const MAX_INSPECTED_SONG_COUNT = 20;
/** An artist has many songs, so the best of them need not be as well known as a song of that title. */
const ARTIST_ADVANTAGE = 1;

/** Fewer initials fit too many artists to name one. */
const MIN_INITIALS_LENGTH = 3;

export interface ArtistCard {
  performer: Performer;
  /** The name of the performer that the query matched. */
  matchedName: string;
  songCount: number;
  /** The best-known works, those as a lead first. */
  songs: Match[];
}

function isArtistName({ isWhole, terms: [term, otherTerm] }: Match): boolean {
  if (!isWhole || term?.field !== 'artist' || otherTerm) {
    return false;
  }
  const { text, literalPrefix } = term.pattern;
  return literalPrefix === text || text.length >= MIN_INITIALS_LENGTH;
}

/** Returns the match of the artist that the query names, unless it is likelier to name a song. */
function findArtistMatch(matches: readonly Match[]): Match | undefined {
  const artistMatch = findLikeliestMatch(matches.filter(isArtistName));
  if (artistMatch === undefined || artistMatch.isApproximate) {
    return artistMatch === matches[0] ? artistMatch : undefined;
  }
  const isTitleLikelier = matches.some(
    match =>
      match.isWhole &&
      match.tier === Tier.title &&
      (match.cost < artistMatch.cost ||
        getUnlikeliness(match) < getUnlikeliness(artistMatch) - ARTIST_ADVANTAGE),
  );
  return isTitleLikelier ? undefined : artistMatch;
}

function findMatchedName(performer: Performer, pattern: Pattern): string | undefined {
  return listPerformerNames(performer).find(name => {
    const text = normalizeText(name);
    return text.length === pattern.text.length && isMatchAt(pattern, text, encodeInitials(text), 0);
  });
}

function selectCardRows(
  brandIndex: BrandIndex,
  performerId: string,
  rows: readonly number[],
): number[] {
  const leadRows: number[] = [];
  const guestRows: number[] = [];
  for (const row of rows.slice(0, MAX_INSPECTED_SONG_COUNT)) {
    if (leadRows.length < CARD_SONG_COUNT && getOriginalRow(brandIndex.index, row) === row) {
      const { performers } = getRowSong(brandIndex, row);
      const isGuest = performers.find(({ id }) => id === performerId)?.isGuest;
      (isGuest ? guestRows : leadRows).push(row);
    }
  }
  return leadRows.concat(guestRows).slice(0, CARD_SONG_COUNT);
}

/** Returns the card of the artist that the ranked `matches` name. */
export function findArtistCard(
  brandIndex: BrandIndex,
  matches: readonly Match[],
): ArtistCard | undefined {
  const artistMatch = findArtistMatch(matches);
  const pattern = artistMatch?.terms[0]?.pattern;
  if (!artistMatch || !pattern) {
    return undefined;
  }
  for (const performer of getRowSong(brandIndex, artistMatch.row).performers) {
    const matchedName = findMatchedName(performer, pattern);
    if (matchedName !== undefined) {
      const rows = listPerformerRows(brandIndex.index, performer.id);
      const songs = selectCardRows(brandIndex, performer.id, rows).map(row => ({
        ...artistMatch,
        row,
      }));
      return { performer, matchedName, songCount: rows.length, songs };
    }
  }
  return undefined;
}
