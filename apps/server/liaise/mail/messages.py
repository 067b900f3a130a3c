"""The text of each mail."""

from datetime import timedelta

from liaise.mail.sender import Mail


def format_inline_text(text: str) -> str:
    """Reduce users' text to one line that a header parser cannot decode into anything else."""
    # "=?" starts an RFC 2047 encoded word, which can decode to a line break.
    return " ".join(text.split()).replace("=?", "= ?")


def format_minutes(duration: timedelta) -> str:
    return f"{duration // timedelta(minutes=1)} minutes"


def create_invite_mail(
    recipient: str, inviter_name: str, workspace_name: str, link: str, lifetime: timedelta
) -> Mail:
    subject = format_inline_text(f"{inviter_name} invited you to {workspace_name} on Liaise")
    body = (
        f"{subject}.\n\n"
        f"Open this link on your phone to accept or decline:\n\n{link}\n\n"
        f"The invite is for {recipient} and expires in {lifetime.days} days.\n"
    )
    return Mail(recipient, subject, body)


def create_confirmation_mail(recipient: str, code: str, lifetime: timedelta) -> Mail:
    body = (
        f"Enter this code in Liaise to confirm your email address:\n\n{code}\n\n"
        f"It expires in {format_minutes(lifetime)}. Don't give it to anyone. "
        "If you didn't ask for it, you can ignore this email.\n"
    )
    return Mail(recipient, "Confirm your email for Liaise", body)


def create_reset_mail(recipient: str, link: str, lifetime: timedelta) -> Mail:
    body = (
        f"Open this link to choose a new password for Liaise:\n\n{link}\n\n"
        f"It works once and expires in {format_minutes(lifetime)}. "
        "If you didn't ask for it, you can ignore this email.\n"
    )
    return Mail(recipient, "Reset your Liaise password", body)
