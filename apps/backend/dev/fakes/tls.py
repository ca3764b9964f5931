import ssl
from pathlib import Path

import certifi
import trustme


def create_server_tls_context(trust_bundle_path: Path) -> ssl.SSLContext:
    """Generates a certificate authority, and writes the bundle that clients name in SSL_CERT_FILE."""
    authority = trustme.CA()
    # The public roots stay trusted, so that MODEL_BASE_URL can name a real HTTPS server.
    trust_bundle_path.write_bytes(authority.cert_pem.bytes() + Path(certifi.where()).read_bytes())
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("localhost", "127.0.0.1").configure_cert(tls_context)
    return tls_context
