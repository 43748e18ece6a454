"""The text of the mail that carries a verification code."""

from typing import Literal

from hangok.mail import Mail
from hangok.schemas import Language

CodePurpose = Literal["sign_in", "delete_account"]

SUBJECTS: dict[tuple[CodePurpose, Language], str] = {
    ("sign_in", "en"): "Your Hangok sign-in code",
    ("sign_in", "ko"): "[한곡] 로그인 인증번호",
    ("delete_account", "en"): "Your code to delete your Hangok account",
    ("delete_account", "ko"): "[한곡] 계정 삭제 인증번호",
}
INSTRUCTIONS: dict[Language, str] = {
    "en": (
        "It works once, for {minutes} minutes. Don't share it with anyone.\n"
        "If you didn't ask for it, you can ignore this email."
    ),
    "ko": (
        "{minutes}분 동안 한 번만 쓸 수 있어요. 다른 사람에게 알려 주지 마세요.\n"
        "직접 요청하지 않았다면 이 메일은 무시해도 돼요."
    ),
}


def build_code_mail(
    *, email: str, code: str, purpose: CodePurpose, language: Language, lifetime_minutes: int
) -> Mail:
    subject = SUBJECTS[purpose, language]
    instructions = INSTRUCTIONS[language].format(minutes=lifetime_minutes)
    return Mail(recipient=email, subject=subject, body=f"{subject}\n\n{code}\n\n{instructions}\n")
