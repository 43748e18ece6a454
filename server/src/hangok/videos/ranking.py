"""Orders the results of a karaoke search. Platforms put the much-viewed music video first."""

import re
from collections import Counter

from hangok.videos.schemas import VideoRef

KARAOKE_KEYWORD = "노래방"
# A karaoke track names its kind several times; a fan's "노래방 라이브" names it once.
PERFORMANCE_WEIGHT = 2


def _compile_markers(substrings: str, latin_words: str) -> re.Pattern[str]:
    # \b would not separate TJ from 노래방 in "TJ노래방".
    return re.compile(rf"{substrings}|(?<![a-z])(?:{latin_words})(?![a-z])")


KARAOKE_MARKERS = _compile_markers(
    "노래방|(?<!무)반주|가라오케|カラオケ|금영|원키|[남여]자 ?키|[남여]키|멜로디 ?제거",
    r"karaoke|instrumental|inst|mr(?! ?제거|\.)|tj|ky",
)
# Videos in which someone sings. "MR 제거" is a live performance without its backing track.
PERFORMANCE_MARKERS = _compile_markers(
    "뮤직 ?비디오|뮤비|라이브|직캠|커버|일반인|노래방에서|불러|부른|열창|무대|콘서트|무반주",
    "m/?v|music video|official (?:video|audio)|live|fancam|cover(?:ed)?|mr ?제거",
)


def rank_videos(videos: list[VideoRef], query: str) -> list[VideoRef]:
    """If `query` asks for karaoke, list karaoke tracks first and performances last."""
    words = query.casefold().split()
    if KARAOKE_KEYWORD not in words:
        return videos
    subject = " ".join(word for word in words if word != KARAOKE_KEYWORD)
    return sorted(videos, key=lambda video: _get_tier(video, subject))


def _get_tier(video: VideoRef, subject: str) -> int:
    """Return 0 for a karaoke track, 2 for a performance, and 1 if `video` does not say."""
    text = f"{video.title}\n{video.channel}".casefold()
    karaoke_score = _count_markers(KARAOKE_MARKERS, text, subject)
    performance_score = PERFORMANCE_WEIGHT * _count_markers(PERFORMANCE_MARKERS, text, subject)
    if karaoke_score == performance_score:
        return 1
    return 0 if karaoke_score > performance_score else 2


def _count_markers(markers: re.Pattern[str], text: str, subject: str) -> int:
    """Count the distinct markers in `text` beyond those of a song name such as "Live My Life"."""
    return len(Counter(markers.findall(text)) - Counter(markers.findall(subject)))
