"""The web pages that invite links and reset links open."""
