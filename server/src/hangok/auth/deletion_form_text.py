from hangok.schemas import Language

TEXT_BY_LANGUAGE: dict[Language, dict[str, str]] = {
    "en": {
        "app_name": "Hangok",
        "title": "Delete your account",
        "introduction": (
            "This deletes your account and its cloud backup for good. "
            "Favorites on your phone stay there."
        ),
        "email_label": "Email",
        "send_code": "Send code",
        "code_label": "6-digit code sent to {email}",
        "delete_account": "Delete account",
        "restart": "Change email or get a new code",
        "deleted_title": "Account deleted",
        "deleted_message": "We no longer keep an account or a backup for {email}.",
        "invalid_email": "Enter an email like name@example.com.",
        "invalid_code": "That code is wrong or has expired.",
        "attempts_exhausted": "Too many wrong tries. Request a new code.",
        "rate_limited": "Too many tries. Try again later.",
        "mail_unavailable": "We couldn't send the email. Try again.",
        "database_unavailable": "Something went wrong on our side. Try again later.",
    },
    "ko": {
        "app_name": "한곡",
        "title": "계정 삭제",
        "introduction": (
            "계정과 클라우드 백업이 삭제되고 되돌릴 수 없어요. "
            "휴대폰에 있는 즐겨찾기는 그대로 남아요."
        ),
        "email_label": "이메일",
        "send_code": "인증번호 받기",
        "code_label": "{email} 주소로 보낸 인증번호 6자리",
        "delete_account": "계정 삭제",
        "restart": "이메일 변경 또는 인증번호 다시 받기",
        "deleted_title": "계정을 삭제했어요",
        "deleted_message": "이제 {email} 주소의 계정과 백업은 남아 있지 않아요.",
        "invalid_email": "name@example.com 형식으로 입력해 주세요.",
        "invalid_code": "인증번호가 틀렸거나 만료됐어요.",
        "attempts_exhausted": "인증번호를 여러 번 틀렸어요. 새 인증번호를 받아 주세요.",
        "rate_limited": "시도 횟수가 너무 많아요. 나중에 다시 시도해 주세요.",
        "mail_unavailable": "메일을 보내지 못했어요. 다시 시도해 주세요.",
        "database_unavailable": "서버에 문제가 생겼어요. 나중에 다시 시도해 주세요.",
    },
}
