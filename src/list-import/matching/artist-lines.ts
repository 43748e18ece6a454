// A line that is only an artist's name applies to the title above it, or else to the titles below it.

import type { Steps } from '../../services/time-slice';
import { matchLine, type LineMatch, type MatchContext } from './match-line';
import type { MatchedEntry } from './match-entry';

/** Receives the entries of one list in order, and updates them in place. */
type ArtistLineLinker = (current: MatchedEntry) => Steps<void>;

function isTitleAlone({ evidence, isComplete, isArtistName }: LineMatch): boolean {
  return isComplete && !isArtistName && (evidence === undefined || evidence === 'title');
}

/** Matches `title` again together with `artist`, and returns whether that identified a song. */
function* linkLines(
  title: MatchedEntry | undefined,
  artist: MatchedEntry,
  context: MatchContext,
): Steps<boolean> {
  if (!title || !isTitleAlone(title.match)) {
    return false;
  }
  const match = yield* matchLine(`${artist.entry.songText}\t${title.entry.songText}`, context);
  if (match.evidence !== 'titleAndArtist') {
    return false;
  }
  title.match = match;
  artist.isLinkedArtist = true;
  return true;
}

export function createArtistLineLinker(context: MatchContext): ArtistLineLinker {
  let artistHeading: MatchedEntry | undefined;
  let previous: MatchedEntry | undefined;

  /** An artist's titles end at another heading, or at a blank line after one of them. */
  function startsNewSection({ entry }: MatchedEntry): boolean {
    const followsBlankLine = entry.lineIndex > (previous?.entry.lineIndex ?? 0) + 1;
    return entry.isHeading === true || (followsBlankLine && previous !== artistHeading);
  }

  return function* linkEntry(current) {
    if (current.match.isArtistName) {
      const isLinked = !current.entry.isHeading && (yield* linkLines(previous, current, context));
      artistHeading = isLinked ? undefined : current;
    } else if (startsNewSection(current)) {
      artistHeading = undefined;
    } else if (artistHeading) {
      yield* linkLines(current, artistHeading, context);
    } else if (previous?.isLinkedArtist && current.match.evidence === 'title') {
      // Music apps list the title, the artist and then the album, which is often some song's title.
      current.match = { ...current.match, evidence: undefined };
    }
    previous = current;
  };
}
