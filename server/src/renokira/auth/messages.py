"""The e-mails that carry a code. `{code}` is the only placeholder."""

from dataclasses import dataclass


@dataclass(frozen=True)
class CodeMessage:
    subject: str
    text: str


SIGN_IN_MESSAGE = CodeMessage(
    subject="{code} is your RenoKira code",
    text=(
        "Your RenoKira code is {code}\n\n"
        "Enter it in the app to sign in. It works once and expires in 10 minutes.\n\n"
        "If you did not ask for this code, you can ignore this e-mail. Never share it.\n"
    ),
)

DELETION_MESSAGE = CodeMessage(
    subject="{code} is your code to delete your RenoKira account",
    text=(
        "Your RenoKira code is {code}\n\n"
        "Enter it on the deletion page to permanently delete your account, projects and photos. "
        "It works once and expires in 10 minutes.\n\n"
        "If you did not ask for this code, ignore this e-mail and nothing will be deleted. "
        "Never share it.\n"
    ),
)
