"""Development tooling. The release runs without this package."""
