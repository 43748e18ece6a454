// Only for data of release 1.0.0, whose saved songs, lyrics and catalog have no work IDs.

import { normalizeText } from './normalize';
import type { Song } from './song';

export type NamedSong = Pick<Song, 'title' | 'artist'> &
  Partial<Pick<Song, 'mainTitle' | 'titleAliases' | 'performers'>>;

const BRACKET = /[()[\]（）]/;
const CREDIT_SEPARATOR = /[,&]/;

interface Names {
  /** The whole text, the text before a bracket, and the names that the server derived. */
  main: string[];
  /** Each is another spelling, as in `파스타(Pasta)`, or a mere qualifier, as in `백현(EXO)`. */
  bracketed: string[];
}

function normalizeNames(names: string[]): string[] {
  return names.map(normalizeText).filter(name => name !== '');
}

function listTitles({ title, mainTitle, titleAliases = [] }: NamedSong): Names {
  const [start = '', ...bracketed] = title.split(BRACKET);
  return {
    main: normalizeNames([title, mainTitle ?? start, ...titleAliases]),
    bracketed: normalizeNames(bracketed),
  };
}

function listArtists({ artist, performers = [] }: NamedSong): Names {
  const [start = '', ...bracketed] = artist.split(BRACKET);
  const leadNames = performers
    .filter(performer => !performer.isGuest)
    .flatMap(({ name, aliases = [] }) => [name, ...aliases]);
  return {
    main: normalizeNames([artist, ...start.split(CREDIT_SEPARATOR), ...leadNames]),
    bracketed: normalizeNames(bracketed),
  };
}

/** Two equal bracketed texts are no match: `백현(EXO)` is not `첸(EXO)`. */
function haveCommonName(first: Names, second: Names): boolean {
  return (
    first.main.some(name => second.main.includes(name) || second.bracketed.includes(name)) ||
    first.bracketed.some(name => second.main.includes(name))
  );
}

/** Requires both a title and an artist in common, so another song by the artist, or a cover, differs. */
export function haveSameNames(first: NamedSong, second: NamedSong): boolean {
  // A list can fill in a credit that was empty.
  const hasEmptyCredit = first.artist === '' || second.artist === '';
  return (
    (first.title === second.title || haveCommonName(listTitles(first), listTitles(second))) &&
    (hasEmptyCredit || haveCommonName(listArtists(first), listArtists(second)))
  );
}
