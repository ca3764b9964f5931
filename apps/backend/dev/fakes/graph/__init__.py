"""The fake Microsoft Graph API."""
