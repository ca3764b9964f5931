"""The fake Microsoft Entra ID: OpenID Connect, consent and tokens."""
