"""The fixed records of the fake video platform."""

from typing import NamedTuple


class Record(NamedTuple):
    title_suffix: str
    channel: str
    sky_color: str
    glow_color: str
    is_embeddable: bool = True


# There are more than 10 records, and one has an HTML entity, as in a real platform's response.
RECORDS_BY_SLUG = {
    "original": Record("노래방", "노래방 반주", "#141052", "#6f95ff"),
    "lower": Record("남자키 (-5) 노래방", "키 바꿔 부르기", "#07343f", "#3fe0b4"),
    "blocked": Record("멜로디 제거", "공식 반주 채널", "#3a1030", "#ff7d84", is_embeddable=False),
    "piano": Record("피아노 반주", "피아노 노래방", "#5a2410", "#ffc04d"),
    "acoustic": Record("어쿠스틱 반주", "기타 한 대", "#4d1550", "#ff92c2"),
    "higher": Record("여자키 (+4) 노래방", "키 바꿔 부르기", "#28125e", "#d88cf0"),
    "band": Record("밴드 MR", "드럼 &amp; 베이스", "#4a1224", "#ff8f45"),
    "chorus": Record("코러스 포함", "노래방 반주", "#0c2a66", "#5fd0f5"),
    "slow": Record("느린 템포 연습용", "보컬 연습실", "#16351f", "#bfe36b"),
    "jazz": Record("재즈 편곡", "심야 라운지", "#1c1440", "#ff8fa3"),
    "duet": Record("듀엣 파트 나눔", "둘이서 한 곡", "#3d1233", "#ffb08a"),
    "guide": Record("가이드 보컬", "보컬 연습실", "#102a43", "#9fd8ff"),
}
