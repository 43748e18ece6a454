"""The fixed records of the fake video platform."""

from typing import Literal, NamedTuple

KEYED_TITLE = "노래방 고음질 반주 MR 가사 포함 연습용 멜로디 있는 버전"


class Record(NamedTuple):
    title_suffix: str
    channel: str
    sky_color: str
    glow_color: str
    embed: Literal["player", "blocked", "missing", "redirect"] = "player"


# As in a real platform's response, there are more than 10 records, the much-viewed videos come
# first, long titles differ only at the end, and one has an HTML entity.
RECORDS_BY_SLUG = {
    "mv": Record("Official MV", "공식 채널", "#2b0f3a", "#ff6fb1"),
    "fan": Record("노래방에서 불러 봤어요", "퇴근 후 한 곡", "#1d2a12", "#e3d36b"),
    "original": Record("노래방", "노래방 반주", "#141052", "#6f95ff"),
    "lower": Record(f"{KEYED_TITLE} (남자키)", "키 바꿔 부르기", "#07343f", "#3fe0b4"),
    "blocked": Record("멜로디 제거", "공식 반주 채널", "#3a1030", "#ff7d84", "blocked"),
    "piano": Record("피아노 반주", "피아노 노래방", "#5a2410", "#ffc04d"),
    "acoustic": Record("어쿠스틱 반주", "기타 한 대", "#4d1550", "#ff92c2", "redirect"),
    "higher": Record(f"{KEYED_TITLE} (여자키)", "키 바꿔 부르기", "#28125e", "#d88cf0"),
    "band": Record("밴드 MR", "드럼 &amp; 베이스", "#4a1224", "#ff8f45"),
    "missing": Record("코러스 포함", "노래방 반주", "#0c2a66", "#5fd0f5", "missing"),
    "slow": Record("느린 템포 연습용", "보컬 연습실", "#16351f", "#bfe36b"),
    "jazz": Record("재즈 편곡", "심야 라운지", "#1c1440", "#ff8fa3"),
    "duet": Record("듀엣 파트 나눔", "둘이서 한 곡", "#3d1233", "#ffb08a"),
    "guide": Record("가이드 보컬", "보컬 연습실", "#102a43", "#9fd8ff"),
}
