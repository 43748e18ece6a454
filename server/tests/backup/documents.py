"""Builders of backup documents, for the tests and the benchmark."""

import random
import string
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from hangok.backup import schemas as backup
from hangok.catalog import schemas as catalog
from hangok.videos import schemas as videos

TIMESTAMP = "2026-12-24T12:00:00.123456+09:00"
FOUR_BYTE_CHARACTERS = [chr(code_point) for code_point in range(0x1F400, 0x1F4FF)]

JsonObject = dict[str, Any]


def build_id(index: int) -> str:
    return str(UUID(int=random.Random(index).getrandbits(128), version=4))


def build_folder(index: int = 0, **overrides: object) -> JsonObject:
    return {
        "id": build_id(index),
        "name": f"Folder {index}",
        "sortOrder": index,
        "isDefault": index == 0,
        "createdAt": TIMESTAMP,
    } | overrides


def build_video(**overrides: object) -> JsonObject:
    return {
        "videoId": "video-1",
        "title": "밤편지 노래방",
        "channel": "Karaoke",
        "thumbnailUrl": "https://example.com/1.jpg",
        "fetchedAt": TIMESTAMP,
    } | overrides


def build_snapshot(**overrides: object) -> JsonObject:
    return {
        "brand": "TJ",
        "number": "48879",
        "title": "밤편지",
        "artist": "아이유",
        "equivalentSongs": [{"songId": "ky-49492", "brand": "KY", "number": "49492"}],
    } | overrides


def build_favorite(index: int = 0, **overrides: object) -> JsonObject:
    return {
        "id": build_id(index),
        "songId": f"tj-{index}",
        "songSnapshot": build_snapshot(),
        "folderIds": [build_id(0)],
        "folderSortOrders": {build_id(0): index},
        "savedVideos": [build_video()],
        "sortOrder": index,
        "addedAt": TIMESTAMP,
        "keyOffset": -2,
        "memo": "2절부터 🎤",
    } | overrides


def build_sung_song(performance_count: int = 1, **overrides: object) -> JsonObject:
    performances = [
        {"sungAt": 1_798_113_600_000 + index, "night": "2026-12-24"}
        for index in range(performance_count)
    ]
    return {"song": build_snapshot(), "performances": performances} | overrides


def build_full_history() -> list[JsonObject]:
    """Return a history with the most songs and performances, and with the derived fields."""
    performers = [{"name": "아이유", "id": "아이유", "aliases": ["IU"]}]
    song = build_snapshot(workId="vpj2hrj", mainTitle="밤 편지", performers=performers)
    quotient, remainder = divmod(backup.MAX_PERFORMANCE_COUNT, backup.MAX_SUNG_SONG_COUNT)
    return [
        build_sung_song(quotient + (index < remainder), song=song)
        for index in range(backup.MAX_SUNG_SONG_COUNT)
    ]


def build_document(**overrides: object) -> JsonObject:
    return {"version": 1, "folders": [build_folder()], "favorites": [build_favorite()]} | overrides


def build_full_document() -> JsonObject:
    """Return a document with every count at its limit, in ordinary text."""
    saved_videos = [build_video()] * backup.MAX_SAVED_VIDEO_COUNT
    return build_document(
        folders=[build_folder(index) for index in range(backup.MAX_FOLDER_COUNT)],
        favorites=[
            build_favorite(index, savedVideos=saved_videos)
            for index in range(backup.MAX_FAVORITE_COUNT)
        ],
        history=build_full_history(),
    )


def build_longest_document(favorite_count: int) -> JsonObject:
    """Return a document with every field at its limit, in random text that compresses poorly."""
    generator = random.Random(0)

    def generate_text(length: int, alphabet: Sequence[str] = FOUR_BYTE_CHARACTERS) -> str:
        return "".join(generator.choices(alphabet, k=length))

    def generate_url(length: int) -> str:
        return f"https://{generate_text(length, string.ascii_letters)}"[:length]

    def generate_folder_name() -> str:
        name = generate_text(backup.MAX_FOLDER_NAME_GRAPHEME_COUNT)
        return name.ljust(backup.MAX_FOLDER_NAME_LENGTH, "\N{VARIATION SELECTOR-17}")

    def generate_video() -> JsonObject:
        return build_video(
            videoId=generate_text(64, string.ascii_letters),
            title=generate_text(videos.MAX_TITLE_LENGTH),
            channel=generate_text(videos.MAX_CHANNEL_LENGTH),
            thumbnailUrl=generate_url(videos.MAX_THUMBNAIL_URL_LENGTH),
        )

    folders = [
        build_folder(index, name=generate_folder_name()) for index in range(backup.MAX_FOLDER_COUNT)
    ]
    folder_ids = [folder["id"] for folder in folders]
    song = {"songId": f"{'b' * 22}-{'9' * 9}", "brand": "B" * 16, "number": "9" * 9}
    favorites = [
        build_favorite(
            index,
            songId=song["songId"],
            songSnapshot=build_snapshot(
                brand=song["brand"],
                number=song["number"],
                title=generate_text(catalog.MAX_TEXT_LENGTH),
                artist=generate_text(catalog.MAX_TEXT_LENGTH),
                equivalentSongs=[song] * catalog.MAX_BRAND_COUNT,
                artworkUrl=generate_url(catalog.MAX_ARTWORK_URL_LENGTH),
            ),
            folderIds=folder_ids,
            folderSortOrders=dict.fromkeys(folder_ids, backup.MAX_SORT_ORDER),
            savedVideos=[generate_video() for _ in range(backup.MAX_SAVED_VIDEO_COUNT)],
            sortOrder=backup.MAX_SORT_ORDER,
            memo=generate_text(backup.MAX_MEMO_LENGTH),
        )
        for index in range(favorite_count)
    ]
    return build_document(folders=folders, favorites=favorites)
