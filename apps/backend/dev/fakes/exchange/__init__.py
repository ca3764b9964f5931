"""Mailbox storage and mail transport, shared by the fake Graph and SMTP servers."""
