from dataclasses import dataclass, field
from secrets import token_urlsafe

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm

from dev.fakes.schema import JsonObject


def generate_private_key() -> rsa.RSAPrivateKey:
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


@dataclass(frozen=True)
class SigningKey:
    key_id: str = field(default_factory=token_urlsafe)
    private_key: rsa.RSAPrivateKey = field(default_factory=generate_private_key)

    def sign_claims(self, claims: JsonObject) -> str:
        key = jwt.Key.load(self.private_key, "RS256")
        return jwt.encode(claims, key, algorithm="RS256", headers={"kid": self.key_id})


class SigningKeys:
    def __init__(self) -> None:
        self._keys = [SigningKey()]

    @property
    def current_key(self) -> SigningKey:
        return self._keys[-1]

    def rotate(self) -> None:
        self._keys.append(SigningKey())

    def reset(self) -> None:
        # The first key stays, because generation is slow and clients cache it.
        del self._keys[1:]

    def list_public_keys(self, issuer: str) -> list[JsonObject]:
        public_keys: list[JsonObject] = []
        for key in self._keys:
            jwk = RSAAlgorithm.to_jwk(key.private_key.public_key(), as_dict=True)
            public_keys.append(
                {
                    "kty": "RSA",
                    "use": "sig",
                    "kid": key.key_id,
                    "n": jwk["n"],
                    "e": jwk["e"],
                    "issuer": issuer,
                }
            )
        return public_keys
