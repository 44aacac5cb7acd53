"""Training code for the human-parsing network."""
