def clean_text(text: str) -> str:
    """Remove what PostgreSQL cannot store: NUL characters and unpaired surrogates."""
    return text.replace("\x00", "").encode(errors="ignore").decode()
