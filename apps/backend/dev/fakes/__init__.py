"""Loopback stand-ins for Microsoft 365, the SMTP relay and the language model."""
