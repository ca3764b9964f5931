"""Development tooling. Nothing in `app` imports this package."""
