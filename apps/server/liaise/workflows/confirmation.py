from liaise.core.errors import InvalidFieldError


def validate_confirmation_name(confirmation_name: str, expected_name: str) -> None:
    if confirmation_name != expected_name:
        reason = f"{confirmation_name!r} does not equal the name {expected_name!r}."
        raise InvalidFieldError("confirmation_name", "confirmation_mismatch", reason)
