from collections.abc import Callable


def create_batch_size_check(max_batch_size: int) -> Callable[[object], object]:
    """Create a validator of a raw sync body, which refuses it before any record is validated."""

    def check_batch_size(body: object) -> object:
        if isinstance(body, dict):
            changes = body.get("changes")
            groups = list(changes.values()) if isinstance(changes, dict) else []
            groups.append(body.get("deletions"))
            entry_count = sum(len(group) for group in groups if isinstance(group, list))
            # Each unknown key of `changes` would cost a validation error of its own.
            if max(entry_count, len(groups)) > max_batch_size:
                raise ValueError(f"changes and deletions must total at most {max_batch_size}")
        return body

    return check_batch_size
