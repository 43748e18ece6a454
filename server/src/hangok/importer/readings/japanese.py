"""Writes Japanese in Hangul as it sounds, with Sudachi's dictionary for the kanji."""

import re
from collections.abc import Iterable
from contextlib import closing

from sudachipy import Dictionary, Tokenizer

from hangok.importer.readings.syllables import FINALS

KATAKANA = (
    "アイウエオカキクケコガギグゲゴサシスセソザジズゼゾタチツテトダヂヅデドナニヌネノ"
    "ハヒフヘホバビブベボパピプペポマミムメモヤユヨラリルレロワヲヴァィゥェォヶ"
)
HANGUL = (
    "아이우에오카키쿠케코가기구게고사시스세소자지즈제조타치츠테토다지즈데도나니누네노"
    "하히후헤호바비부베보파피푸페포마미무메모야유요라리루레로와오부아이우에오가"
)
DIGRAPHS = (
    "キャ캬 キュ큐 キョ쿄 ギャ갸 ギュ규 ギョ교 シャ샤 シュ슈 ショ쇼 シェ셰 ジャ자 ジュ주 "
    "ジョ조 ジェ제 チャ차 チュ추 チョ초 チェ체 ニャ냐 ニュ뉴 ニョ뇨 ヒャ햐 ヒュ휴 ヒョ효 "
    "ビャ뱌 ビュ뷰 ビョ뵤 ピャ퍄 ピュ퓨 ピョ표 ミャ먀 ミュ뮤 ミョ묘 リャ랴 リュ류 リョ료 "
    "ファ파 フィ피 フェ페 フォ포 ティ티 ディ디 トゥ투 ドゥ두 デュ듀 ウィ위 ウェ웨 ウォ워 "
    "ヴァ바 ヴィ비 ヴェ베 ヴォ보 "
)
SYLLABLES_BY_KANA = dict(zip(KATAKANA, HANGUL, strict=True)) | {
    digraph[:2]: digraph[2] for digraph in DIGRAPHS.split()
}
FINALS_BY_KANA = {"ン": "ㄴ", "ッ": "ㅅ"}
KATAKANA_BY_HIRAGANA = {code: code + 0x60 for code in range(ord("ぁ"), ord("ゖ") + 1)}
SPOKEN_PARTICLES = {"は": "ワ", "へ": "エ"}
# The dictionary prefers the formal ワタクシ.
SPOKEN_WORDS = {"私": "ワタシ"}
ATTACHED_PARTS_OF_SPEECH = ("助詞", "助動詞", "接尾辞")

MORA = re.compile(r"(.[ャュョァィゥェォ]?)ー*([ンッ]?)")
# Koreans do not write a long vowel: 東京 is 토쿄.
LONG_VOWEL = re.compile("(?<=[オコゴソゾトドノホボポモヨロョュユクグスズツフ])ウ")
KATAKANA_ONLY = re.compile("[ァ-ヶー]+")


def read_japanese(texts: Iterable[str]) -> dict[str, str | None]:
    """Map, for example, 夜に駆ける to 요루니 카케루, and a text with an unknown kanji to None."""
    with closing(Dictionary(dict="small")) as dictionary:
        tokenizer = dictionary.tokenizer()
        return {text: _read_text(text, tokenizer) for text in texts}


def _read_text(text: str, tokenizer: Tokenizer) -> str | None:
    words: list[str] = []
    for morpheme in tokenizer.tokenize(text):
        surface, part_of_speech = morpheme.surface(), morpheme.part_of_speech()[0]
        spoken_forms = SPOKEN_PARTICLES if part_of_speech == "助詞" else SPOKEN_WORDS
        kana = spoken_forms.get(surface, morpheme.reading_form()).translate(KATAKANA_BY_HIRAGANA)
        if not KATAKANA_ONLY.fullmatch(kana):
            return None
        if words and (part_of_speech in ATTACHED_PARTS_OF_SPEECH or kana[0] in "ンッー"):
            words[-1] += kana
        else:
            words.append(kana if part_of_speech == "動詞" else LONG_VOWEL.sub("", kana))
    return " ".join("".join(map(_write_mora, MORA.finditer(word))) for word in words).strip()


def _write_mora(match: re.Match[str]) -> str:
    kana, final = match.groups()
    syllables = SYLLABLES_BY_KANA.get(kana) or "".join(SYLLABLES_BY_KANA.get(k, "") for k in kana)
    if not (syllables and final):
        return syllables
    return syllables[:-1] + chr(ord(syllables[-1]) + FINALS.index(FINALS_BY_KANA[final]))
