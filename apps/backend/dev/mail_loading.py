from pathlib import Path
from urllib.parse import quote

import httpx

REQUEST_TIMEOUT_SECONDS = 60


def load_mail_directory(fakes_url: str, email: str, directory: Path) -> int:
    paths = sorted(path for path in directory.rglob("*") if path.suffix.lower() == ".eml" and path.is_file())
    if not paths:
        raise SystemExit(f"{directory} contains no .eml file.")
    with httpx.Client(base_url=fakes_url, timeout=REQUEST_TIMEOUT_SECONDS) as client:
        try:
            for path in paths:
                response = client.post(
                    f"/control/mailboxes/{quote(email)}/messages", content=path.read_bytes()
                )
                if response.is_error:
                    raise SystemExit(f"{path} was refused with status {response.status_code}.")
        except httpx.ConnectError:
            raise SystemExit(f"Nothing answers at {fakes_url}. Start npm run dev first.") from None
    return len(paths)
